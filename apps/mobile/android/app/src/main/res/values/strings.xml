<resources>
    <string name="app_name">Book Box</string>
</resources>
