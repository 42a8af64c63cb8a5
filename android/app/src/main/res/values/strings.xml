<resources>
    <string name="app_name">Snipwell</string>
</resources>
