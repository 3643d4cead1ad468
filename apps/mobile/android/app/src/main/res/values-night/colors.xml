<resources>
    <color name="ground">#09090b</color>
</resources>
