<resources>
    <string name="app_name">Fluebook</string>
</resources>
