<resources>
    <color name="bootsplash_background">#08736f</color>
</resources>
