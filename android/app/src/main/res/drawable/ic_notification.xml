<!-- Generated from assets/icon.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="16"
    android:viewportHeight="16">
    <group android:translateX="-3" android:translateY="-3">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M5,4h12v1h1v13h-1v-1h-1v-1h-1v-1H5v-1H4V5h1z M6,7h2v1h1v1h1v1H9v1H8v1H6v-1h1v-1h1V9H7V8H6z M11,11h5v1h-5z" />
    </group>
</vector>
