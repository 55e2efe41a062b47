<resources>
    <color name="app_background">#F7F4EA</color>
    <color name="app_text">#1C2B24</color>
</resources>
