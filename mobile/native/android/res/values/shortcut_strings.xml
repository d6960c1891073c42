<resources>
  <string name="translate_screen">Translate screen</string>
</resources>
