<!-- Generated from assets/icon.svg by `npm run generate:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="38"
    android:viewportHeight="38">
    <group android:translateX="8" android:translateY="8">
        <path
            android:fillColor="#CFEBD8"
            android:fillType="evenOdd"
            android:pathData="M5,4h12v1h1v13h-1v-1h-1v-1h-1v-1H5v-1H4V5h1z M6,7h2v1h1v1h1v1H9v1H8v1H6v-1h1v-1h1V9H7V8H6z M11,11h5v1h-5z" />
    </group>
</vector>
