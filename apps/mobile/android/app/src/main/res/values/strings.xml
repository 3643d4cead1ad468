<resources>
    <string name="app_name">BookBox</string>
</resources>
