<resources>
    <string name="app_name">Jotback</string>
</resources>
