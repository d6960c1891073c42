<resources>
  <string name="translate_screen">Traducir pantalla</string>
</resources>
