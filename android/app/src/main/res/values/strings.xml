<resources>
    <string name="app_name">Dutybook</string>
</resources>
