title:
  en: Electrical, ice and cabin systems
  es: Sistemas eléctrico, antihielo y de cabina
notes:
  - heading:
      en: Watch the charge
      es: Vigila la carga
    text:
      en: An ammeter shows plus when the battery is charging and minus when it is draining. A loadmeter shows the load on the alternator instead.
      es: El amperímetro marca positivo si la batería carga y negativo si se descarga. El medidor de carga muestra, en cambio, la demanda sobre el alternador.
    source:
      doc: FAA-H-8083-25C
      locator: "7-31"
      keyTerms: [ammeter, loadmeter]
  - heading:
      en: Anti-ice and deice
      es: Antihielo y deshielo
    text:
      en: Anti-ice systems keep ice from forming. Deice systems, such as inflatable boots, remove ice that is already there.
      es: Los sistemas antihielo evitan que se forme hielo. Los de deshielo, como las botas inflables, quitan el que ya existe.
    source:
      doc: FAA-H-8083-25C
      locator: "7-40"
      keyTerms: [Anti-icing equipment, deicing equipment]
  - heading:
      en: Cabin heat
      es: Calefacción de cabina
    text:
      en: Most light airplanes warm the cabin with heat from the exhaust. A defect in that system can let carbon monoxide in.
      es: La mayoría de los aviones ligeros calientan la cabina con el calor del escape. Un defecto en ese sistema puede dejar entrar monóxido de carbono.
    source:
      doc: FAA-H-8083-25C
      locator: "7-29"
      keyTerms: [Exhaust heating systems]
