<!-- Generated from assets/icon.svg by `npm run generate:icons`. -->
<resources>
    <color name="ic_launcher_background">#1C2B24</color>
</resources>
