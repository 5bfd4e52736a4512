<resources>
    <string name="app_name">Afterbell</string>
</resources>
