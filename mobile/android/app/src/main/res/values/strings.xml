<resources>
    <string name="app_name" translatable="false">Hourwell</string>
</resources>
