<resources>
    <color name="background">#0B0B0B</color>
    <color name="card">#1E1E1E</color>
    <color name="accent">#FC6C14</color>
</resources>
