<devices>
    <device
        name="Sirocco"
        manufacturer="Sirocco"
        product="Sirocco">
        <input-port name="Input" />
    </device>
</devices>
