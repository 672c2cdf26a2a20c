<resources>
    <string name="app_name">Crewline</string>
</resources>
