<resources>
    <color name="background">#0B0B0B</color>
    <color name="accent">#FC6C14</color>
</resources>
