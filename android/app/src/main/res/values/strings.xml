<resources>
    <string name="app_name">Isokinetic</string>
</resources>
