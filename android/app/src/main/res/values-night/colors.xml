<resources>
    <color name="app_background">#0f172a</color>
    <color name="app_link">#93c5fd</color>
</resources>
