<resources>
    <string name="app_name">Amaina</string>
</resources>
