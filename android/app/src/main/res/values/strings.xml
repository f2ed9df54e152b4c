<resources>
    <string name="app_name">Sirocco</string>
    <string name="playback_channel_name">Background audio</string>
    <string name="playback_title">Sirocco is on</string>
    <string name="playback_text">Sound continues while you use other apps.</string>
    <string name="playback_stop">Stop all notes</string>
    <string name="virtual_midi_input_name">Other apps</string>
    <string name="unnamed_midi_input_name">MIDI device</string>
</resources>
