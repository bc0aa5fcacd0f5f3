questions:
  - id: oral-minus-reading-ammeter-mean
    acsCodes: [PA.I.G.K1f, CA.I.G.K1f, AI.II.E.K1f]
    source: {doc: FAA-H-8083-25C, locator: 7-31, keyTerms: [ammeter, loadmeter]}
    question: What does a minus reading on the ammeter mean in flight?
    keyPoints:
      - text: The battery is discharging.
        phrases: [discharging, drain, not charging]
      - text: Suspect the alternator.
        phrases: [alternator, generator]
    followUp: What is the battery doing, and what has probably failed?
  - id: oral-anti-ice-deice-systems
    acsCodes: [PA.I.G.K1j, CA.I.G.K1j, AI.II.E.K1j]
    source: {doc: FAA-H-8083-25C, locator: 7-40, keyTerms: [Anti-icing equipment, deicing equipment]}
    question: How do anti-ice and deice systems differ?
    keyPoints:
      - text: Anti-ice prevents ice from forming.
        phrases: [prevents, keep, stop, before]
      - text: Deice removes ice that has formed.
        phrases: [removes, break, shed, after]
    followUp: Which works before the ice, and which after?
  - id: oral-light-airplane-heat-its
    acsCodes: [PA.I.G.K1i, CA.I.G.K1i, AI.II.E.K1i]
    source: {doc: FAA-H-8083-25C, locator: 7-29, keyTerms: [Exhaust heating systems]}
    question: How does a light airplane heat its cabin, and what is the risk?
    keyPoints:
      - text: Air is warmed by the exhaust.
        phrases: [exhaust, muffler]
      - text: A leak lets in carbon monoxide.
        phrases: [monoxide, co]
    followUp: Where does the heat come from, and what can come with it?
  - id: oral-engine-keep-running-master
    acsCodes: [PA.I.G.K1c, CA.I.G.K1c, AI.II.E.K1c]
    source: {doc: FAA-H-8083-25C, locator: 7-15, keyTerms: [magneto, dual ignition]}
    question: Why does the engine keep running with the master switch off?
    keyPoints:
      - text: Two magnetos make their own current.
        phrases: [magnetos]
    followUp: What fires the spark plugs?
  - id: oral-detonation-preignition-differ
    acsCodes: [PA.I.G.K1c, CA.I.G.K1c, AI.II.E.K1c]
    source: {doc: FAA-H-8083-25C, locator: 7-19, keyTerms: [Detonation, Preignition]}
    question: How do detonation and preignition differ?
    keyPoints:
      - text: In detonation the charge explodes.
        phrases: [explodes, explosion, explosive, uncontrolled]
      - text: In preignition a hot spot lights it early.
        phrases: [early, before, hot spot, premature]
    followUp: One is about how the charge burns, and one about when.
  - id: oral-constant-speed-propeller-order
    acsCodes: [PA.I.G.K1c, CA.I.G.K1c, AI.II.E.K1c]
    source: {doc: FAA-H-8083-25C, locator: 7-7, keyTerms: [manifold pressure]}
    question: With a constant-speed propeller, in what order do you add power?
    keyPoints:
      - text: Raise the rpm first, and the manifold pressure after it.
        phrases: [rpm first, prop first, rpm before, prop before, rpm then, prop forward]
    followUp: Which lever moves first?
  - id: oral-carburetor-ice-most-likely
    acsCodes: [PA.I.G.K1c, CA.I.G.K1c, AI.II.E.K1c]
    source: {doc: FAA-H-8083-25C, locator: 7-9, keyTerms: [Carburetor ice]}
    question: When is carburetor ice most likely?
    keyPoints:
      - text: It is most likely below 70 °F.
        phrases: ['70', '21']
      - text: The humidity is above 80 percent.
        phrases: [humidity, humid, moisture, moist]
    followUp: Give me the temperature and the state of the air.
  - id: oral-suspect-carburetor-ice-expect
    acsCodes: [PA.I.G.K2, CA.I.G.K2, AI.II.E.K2]
    source: {doc: FAA-H-8083-25C, locator: 7-10, keyTerms: [full carburetor heat]}
    question: You suspect carburetor ice. What do you do, and what do you expect?
    keyPoints:
      - text: Apply full carburetor heat and leave it on.
        phrases: [heat]
      - text: Power drops and the engine may run rough before it recovers.
        phrases: [drops, rough, decrease, fall]
    followUp: How much heat, and what does the engine do at first?
  - id: oral-usual-fuel-grade-not
    acsCodes: [PA.I.G.K1e, CA.I.G.K1e, AI.II.E.K1e]
    source: {doc: FAA-H-8083-25C, locator: 7-27, keyTerms: [100LL, water]}
    question: Your usual fuel grade is not available. What may you use?
    keyPoints:
      - text: Use the next higher grade, and never a lower one.
        phrases: [never lower, higher, next grade]
    followUp: May you go up a grade, or down?
