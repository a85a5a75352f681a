<resources>
    <color name="accent">#08736f</color>
    <color name="bootsplash_background">#08736f</color>
</resources>
