<resources>
    <color name="app_background">#0F1512</color>
    <color name="app_text">#CFEBD8</color>
</resources>
