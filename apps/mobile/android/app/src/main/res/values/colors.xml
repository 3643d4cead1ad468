<resources>
    <color name="ground">#f7f7f9</color>
    <color name="fill">#8650e0</color>
</resources>
