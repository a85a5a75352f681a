<resources>
    <string name="app_name">Hourwell</string>
</resources>
