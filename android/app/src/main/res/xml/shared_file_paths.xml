<paths>
    <cache-path
        name="cache"
        path="." />
    <files-path
        name="presets"
        path="presets/" />
    <files-path
        name="recordings"
        path="recordings/" />
</paths>
