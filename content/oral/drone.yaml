questions:
  - id: oral-high-fly-drone
    acsCodes: [UA.I.B.K21]
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400 feet above ground level]}
    question: How high may you fly a drone?
    keyPoints:
      - text: The limit is 400 feet above the ground.
        phrases: ['400']
      - text: Within 400 feet of a structure you may go 400 feet above its top.
        phrases: [structure, building, tower]
    followUp: Give me the basic limit, and the exception.
  - id: oral-weather-need-under-part
    acsCodes: [UA.I.B.K21]
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [3 statute miles]}
    question: What weather do you need under Part 107?
    keyPoints:
      - text: You need 3 miles of visibility from the control station.
        phrases: ['3']
      - text: Stay 500 feet below clouds.
        phrases: [500 below, 500 under]
      - text: Stay 2,000 feet from them horizontally.
        phrases: ['2000']
    followUp: Give me the visibility and both cloud distances.
  - id: oral-fast-drone-fly
    acsCodes: [UA.I.B.K21]
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [87 knots]}
    question: How fast may a drone fly?
    keyPoints:
      - text: The groundspeed limit is 87 knots, or 100 mph.
        phrases: ['87', '100']
    followUp: Give me the groundspeed in knots or miles per hour.
  - id: oral-drone-accidents-report-faa
    acsCodes: [UA.I.A.K4]
    source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [10 calendar days]}
    question: Which drone accidents do you report to the FAA, and when?
    keyPoints:
      - text: Report a serious injury or loss of consciousness.
        phrases: [injury, consciousness]
      - text: Report damage to other property above 500 dollars.
        phrases: ['500']
      - text: Do so within 10 calendar days.
        phrases: ['10']
    followUp: There is an injury test, a dollar figure and a deadline.
  - id: oral-heavy-small-unmanned-aircraft
    acsCodes: [UA.I.A.K2]
    source: {doc: 14 CFR 107, locator: '107.3', keyTerms: [less than 55 pounds]}
    question: How heavy may a small unmanned aircraft be?
    keyPoints:
      - text: It must weigh less than 55 pounds with everything aboard.
        phrases: ['55']
    followUp: Give me the weight, payload included.
  - id: oral-need-fly-drone-night
    acsCodes: [UA.I.B.K25]
    source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [anti-collision lighting]}
    question: What do you need to fly a drone at night?
    keyPoints:
      - text: It needs anti-collision lighting.
        phrases: [lighting, strobe]
      - text: The light must be visible for 3 miles.
        phrases: ['3']
      - text: You need the knowledge test or training taken after April 6, 2021.
        phrases: [training, test]
    followUp: What must the aircraft have, and what must you have done?
  - id: oral-visual-line-sight-mean
    acsCodes: [UA.I.B.K10]
    source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [corrective lenses]}
    question: What does visual line of sight mean?
    keyPoints:
      - text: You can see the aircraft throughout the flight.
        phrases: [see]
      - text: Your vision is unaided, except by corrective lenses.
        phrases: [unaided, not binoculars, glasses, naked, own eyes, lenses]
    followUp: For how much of the flight, and with what aids?
  - id: oral-airspace-drone-need-atc
    acsCodes: [UA.I.B.K16]
    source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [prior authorization]}
    question: In which airspace does a drone need ATC authorization?
    keyPoints:
      - text: You need it in Class B.
        phrases: [b, class b, bravo]
      - text: You need it in Class C.
        phrases: [c, class c, charlie]
      - text: You need it in Class D.
        phrases: [d, class d, delta]
      - text: You need it in an airport's surface Class E.
        phrases: [surface, class e, echo]
    followUp: Name each class.
  - id: oral-helicopter-approaches-drone-who
    acsCodes: [UA.I.B.K14]
    source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [yield the right of way]}
    question: A helicopter approaches your drone. Who gives way?
    keyPoints:
      - text: The drone must yield to all aircraft and stay well clear.
        phrases: [yield, i give way, drone give way, i do, me, helicopter right way]
    followUp: Does a drone ever have priority?
  - id: oral-stay-current-as-remote
    acsCodes: [UA.I.C.K4]
    source: {doc: 14 CFR 107, locator: '107.65', keyTerms: [24 calendar months]}
    question: How do you stay current as a remote pilot?
    keyPoints:
      - text: Complete recurrent training.
        phrases: [training, course, test]
      - text: Do so every 24 calendar months.
        phrases: ['24', 2 years]
    followUp: What do you complete, and how often?
  - id: oral-fly-drone-moving-car
    acsCodes: [UA.I.B.K7]
    source: {doc: 14 CFR 107, locator: '107.25', keyTerms: [sparsely populated]}
    question: When may you fly a drone from a moving car or boat?
    keyPoints:
      - text: The area must be sparsely populated.
        phrases: [sparsely, rural, unpopulated]
      - text: You may not be carrying another's property for hire.
        phrases: [not property, property, not hire, not cargo, not delivery, not compensation]
    followUp: What kind of area, and what may you not be carrying?
  - id: oral-many-drones-fly-once
    acsCodes: [UA.I.B.K12]
    source: {doc: 14 CFR 107, locator: '107.35', keyTerms: [more than one unmanned aircraft]}
    question: How many drones may you fly at once?
    keyPoints:
      - text: You may fly only 1 at a time.
        phrases: ['1']
    followUp: Without a waiver, what is the number?
  - id: oral-remote-pilot-emergency-follows
    acsCodes: [UA.I.B.K5]
    source: {doc: 14 CFR 107, locator: '107.21', keyTerms: [deviate from any rule]}
    question: What may a remote pilot do in an emergency, and what follows?
    keyPoints:
      - text: You may deviate from Part 107 as far as necessary.
        phrases: [deviate, break]
      - text: Send a written report on request.
        phrases: [request, ask]
    followUp: What about the rules, and when is a report due?
  - id: oral-check-before-drone-flight
    acsCodes: [UA.I.B.K20]
    source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [control links]}
    question: What must you check before a drone flight?
    keyPoints:
      - text: Assess the weather.
        phrases: [weather]
      - text: Check the airspace and flight restrictions.
        phrases: [airspace, tfr, notam]
      - text: Locate people and hazards, and brief your crew.
        phrases: [people, person, crew, hazard]
      - text: Check the control link and the available power.
        phrases: [power, battery, link]
    followUp: Think about the sky, the people and the aircraft.
  - id: oral-old-remote-pilot-language
    acsCodes: [UA.I.C.K3]
    source: {doc: 14 CFR 107, locator: '107.61', keyTerms: [16 years of age]}
    question: How old must a remote pilot be, and what language is required?
    keyPoints:
      - text: You must be at least 16.
        phrases: ['16']
      - text: You must read, speak, write and understand English.
        phrases: [english]
    followUp: Give me the age and the language.
  - id: oral-fly-drone-over-person
    acsCodes: [UA.I.B.K15]
    source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [directly participating]}
    question: When may you fly a drone over a person?
    keyPoints:
      - text: They are directly participating in the operation.
        phrases: [participating, crew, involved]
      - text: They are under cover or in a stationary vehicle.
        phrases: [cover, structure, vehicle, shelter]
      - text: The operation meets one of the categories for flight over people.
        phrases: [categories]
    followUp: There are three cases.
  - id: oral-aircraft-qualifies-category-1
    acsCodes: [UA.I.E.K3]
    source: {doc: 14 CFR 107, locator: '107.110', keyTerms: [0.55 pounds]}
    question: What aircraft qualifies for Category 1 flight over people?
    keyPoints:
      - text: It weighs 0.55 pounds or less.
        phrases: ['0.55', '.55', '250']
      - text: It has no exposed rotating parts that could cut skin.
        phrases: [no exposed, guard, not lacerate, not cut, shroud]
    followUp: Give me the weight, and the rule about its rotors.
  - id: oral-friend-without-certificate-fly
    acsCodes: [UA.I.B.K22]
    source: {doc: 14 CFR 107, locator: '107.12', keyTerms: [direct supervision]}
    question: May a friend without a certificate fly your drone on a job?
    keyPoints:
      - text: They may fly under your direct supervision.
        phrases: [supervision, supervise]
      - text: You must be able to take control immediately.
        phrases: [control, take over]
    followUp: What must you be doing, and be able to do?
