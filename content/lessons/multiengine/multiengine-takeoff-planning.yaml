title:
  en: Planning the takeoff
  es: Planear el despegue
notes:
  - heading:
      en: Stop or go
      es: Detenerse o seguir
    text:
      en: Both distances assume a failure at rotation or lift-off speed. Accelerate-stop ends at a standstill; accelerate-go ends 50 feet up.
      es: Ambas distancias suponen una falla a la velocidad de rotación o despegue. La de aceleración-parada termina detenido; la de aceleración-continuación, a 50 pies.
    source:
      doc: FAA-H-8083-3C
      locator: '13-10'
      keyTerms: [Accelerate-stop distance, Accelerate-go distance]
  - heading:
      en: Ceilings
      es: Techos
    text:
      en: The service ceiling is where climb falls to 100 fpm on both engines, or to 50 fpm on one.
      es: El techo de servicio es donde el ascenso cae a 100 fpm con ambos motores, o a 50 fpm con uno.
    source:
      doc: FAA-H-8083-3C
      locator: '13-10'
      keyTerms: [single-engine service ceiling]
  - heading:
      en: Decide on the ground
      es: Decide en tierra
    text:
      en: Pick a decision point and brief it. If an engine fails before it, reject, even if airborne.
      es: Elige un punto de decisión y repásalo. Si un motor falla antes, aborta, aunque ya estés en el aire.
    source:
      doc: FAA-H-8083-3C
      locator: '13-10'
      keyTerms: [decision point]
