questions:
  - id: oral-colors-beacon-civil-land
    acsCodes: [PA.II.D.K3, PH.III.A.K1, UA.V.B.K8, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-1-9, keyTerms: [White and Green]}
    question: What colors does the beacon of a civil land airport show?
    keyPoints:
      - text: It alternates white and green.
        phrases: [white green]
    followUp: It alternates two colors. Which two?
  - id: oral-four-light-papi-show
    acsCodes: [PA.II.D.K3, PH.III.A.K1, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-1-2, keyTerms: [Precision Approach Path Indicator]}
    question: What does a four-light PAPI show when you are on the glidepath, and when you are low?
    keyPoints:
      - text: On the glidepath you see 2 white and 2 red.
        phrases: [2 white, 2 red]
      - text: More red means that you are low.
        phrases: [more red, 3 red, 4 red, all red]
    followUp: Count the lights of each color for me.
  - id: oral-see-sign-white-characters
    acsCodes: [PA.II.D.K3, PH.III.A.K1, UA.V.B.K3, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-3-8, keyTerms: [red background]}
    question: You see a sign with white characters on red. What does it mark?
    keyPoints:
      - text: It marks the entrance to a runway, a critical area or a prohibited area.
        phrases: [runway, mandatory, hold short]
    followUp: What lies beyond that sign?
  - id: oral-black-sign-yellow-letter
    acsCodes: [PA.II.D.K3, PH.III.A.K1, UA.V.B.K3, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-3-9, keyTerms: [black background]}
    question: What does a black sign with a yellow letter tell you?
    keyPoints:
      - text: It is a location sign and names the taxiway that you are on.
        phrases: [location, where you are, where i am, taxiway on]
    followUp: Is it about where you are or where you are going?
  - id: oral-runway-get-its-number
    acsCodes: [PA.II.D.K3, PH.III.A.K1, UA.V.B.K3, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-3-3, keyTerms: [magnetic azimuth]}
    question: How does a runway get its number?
    keyPoints:
      - text: It is the runway's magnetic direction.
        phrases: [magnetic]
      - text: That is rounded to ten degrees and the last zero is dropped.
        phrases: [rounded, nearest, drop zero, last digit, tenth]
    followUp: Which north is it measured from, and how is it shortened?
  - id: oral-use-pavement-before-displaced
    acsCodes: [PA.II.D.K3, PH.III.A.K1, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-3-3, keyTerms: [Displaced Threshold, Chevrons]}
    question: What may you use the pavement before a displaced threshold for?
    keyPoints:
      - text: You may taxi and take off on it.
        phrases: [take off, departure]
      - text: You may not touch down on it. It does serve the rollout from the opposite direction.
        phrases: [not land, land beyond, land past, not touch, land after]
    followUp: Can you start a takeoff there? Can you touch down there?
  - id: oral-runway-holding-position-marking
    acsCodes: [PA.II.D.K3, PH.III.A.K1, CA.II.D.K3, CH.III.A.K1, AI.V.D.K4, HI.VI.A.K1]
    source: {doc: AIM, locator: 2-3-5, keyTerms: [solid lines]}
    question: Describe a runway holding position marking and where you stop.
    keyPoints:
      - text: It has two solid and two dashed yellow lines.
        phrases: [dashed, broken, dash, dotted]
      - text: You hold on the solid side.
        phrases: [hold solid, stop solid, before solid, wait solid]
    followUp: Which side of the marking do you hold on?
  - id: oral-standard-traffic-pattern-light
    acsCodes: [PA.III.B.K1, CA.III.B.K1, AI.VI.B.K1]
    source: {doc: AIM, locator: 4-3-3, keyTerms: ['1,000 feet above ground level', 500 AGL]}
    question: Describe a standard traffic pattern for a light airplane.
    keyPoints:
      - text: Turns are to the left.
        phrases: [left]
      - text: The altitude is 1,000 feet above the ground.
        phrases: ['1000']
    followUp: Which way are the turns, and how high is it?
  - id: oral-ground-tells-taxi-runway
    acsCodes: [PA.II.D.K6c, PH.III.A.R5, CA.II.D.K6c, CH.III.A.R5, AI.V.D.K7c, HI.VI.A.R5]
    source: {doc: AIM, locator: 4-3-18, keyTerms: [explicit clearance]}
    question: Ground tells you to taxi to a runway, and your route crosses another. May you cross it?
    keyPoints:
      - text: Each crossing needs its own explicit clearance.
        phrases: [clearance, cleared, permission, instruction, hold short, not clearance]
    followUp: What has to come from the controller first?
  - id: oral-where-find-details-unfamiliar
    acsCodes: [PA.II.D.K1, PH.III.C.K1, CA.II.D.K1, CH.III.C.K1, AI.V.D.K2, HI.VI.C.K1]
    source: {doc: FAA-H-8083-25C, locator: 14-3, keyTerms: [Chart Supplement]}
    question: Where do you find the details of an unfamiliar airport?
    keyPoints:
      - text: The Chart Supplement has the fullest information.
        phrases: [chart supplement, facility directory]
      - text: NOTAMs cover recent changes.
        phrases: [notams, notice]
    followUp: Name the publication, and what covers recent changes.
