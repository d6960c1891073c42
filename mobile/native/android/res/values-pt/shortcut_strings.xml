<resources>
  <string name="translate_screen">Traduzir tela</string>
</resources>
