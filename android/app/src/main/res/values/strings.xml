<resources>
    <string name="app_name">Afterbell</string>
    <string name="tile_label">Collect All</string>
</resources>
