<resources>
    <color name="app_accent">#58a6ff</color>
    <color name="app_background">#0d1117</color>
</resources>
