<resources>
    <color name="app_background">#f1f5f9</color>
    <color name="app_link">#1d4ed8</color>
    <color name="app_primary">#2563eb</color>
</resources>
