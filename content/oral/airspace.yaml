questions:
  - id: oral-class-airspace-uncontrolled
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1, UA.II.A.K1e]
    source: {doc: AIM, locator: 3-3-1, keyTerms: [uncontrolled]}
    question: Which class of airspace is uncontrolled?
    keyPoints:
      - text: Class G is uncontrolled.
        phrases: [g, class g, golf]
    followUp: Classes A to E are controlled. What is left?
  - id: oral-usual-shape-class-c
    acsCodes: [PA.I.E.K1, PH.I.E.K1, UA.II.A.K1b, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: AIM, locator: 3-2-4, keyTerms: [core surface area, shelf area]}
    question: Describe the usual shape of Class C airspace.
    keyPoints:
      - text: The core has a 5 NM radius.
        phrases: ['5']
      - text: The shelf reaches out to 10 NM.
        phrases: ['10']
      - text: Both end 4,000 feet above the airport.
        phrases: ['4000']
    followUp: Give me the radius of each ring, and the top.
  - id: oral-faded-magenta-shading-sectional
    acsCodes: [PA.I.E.K2, PH.I.E.K2, UA.II.A.K1d, CA.I.E.K2, CH.I.E.K2, AI.II.G.K2, HI.II.H.K2]
    source: {doc: AIM, locator: 3-2-6, keyTerms: [magenta vignette, blue vignette]}
    question: What does faded magenta shading on a sectional mean?
    keyPoints:
      - text: It marks the floor of Class E airspace.
        phrases: [class e, echo, controlled]
      - text: The floor is 700 feet above the ground.
        phrases: ['700']
    followUp: Which class begins there, and how high?
  - id: oral-need-enter-class-b
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.131', keyTerms: [ATC clearance]}
    question: What do you need to enter Class B airspace?
    keyPoints:
      - text: You need an ATC clearance.
        phrases: [clearance, cleared]
      - text: You need a two-way radio.
        phrases: [radio, communication]
      - text: You need a transponder that reports altitude, and ADS-B Out.
        phrases: [transponder, mode c]
    followUp: What must you hear from the controller, and what must the aircraft carry?
  - id: oral-call-approach-outside-class
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: AIM, locator: 3-2-4, keyTerms: [standby, aircraft identification]}
    question: You call approach outside Class C and hear your call sign and "stand by". May you enter?
    keyPoints:
      - text: Yes, unless you are told to remain outside.
        phrases: [yes, may enter, can enter]
      - text: Your call sign establishes two-way communication.
        phrases: [communication, contact, 2 way, established]
    followUp: What does Class C require, and what did the call sign give you?
  - id: oral-where-need-mode-c
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.215', keyTerms: [30 nautical miles, '10,000 feet MSL']}
    question: Where do you need a Mode C transponder?
    keyPoints:
      - text: You need it in Class A, Class B and Class C, and above Class B and Class C.
        phrases: [class a, class b, class c, bravo, charlie]
      - text: You need it within 30 NM of the listed major airports.
        phrases: ['30', veil]
      - text: You need it from 10,000 feet MSL up, except within 2,500 feet of the ground.
        phrases: ['10000']
    followUp: Think of airspace classes, a ring around big airports, and an altitude.
  - id: oral-tfrs-issued-find-them
    acsCodes: [PA.I.E.K3, PH.I.E.K3, UA.II.A.K3, CA.I.E.K3, CH.I.E.K3, AI.II.G.K3, HI.II.H.K3]
    source: {doc: AIM, locator: 3-5-3, keyTerms: [temporary flight restrictions, NOTAM]}
    question: Why are TFRs issued, and how do you find them?
    keyPoints:
      - text: They protect disaster relief, public figures and space operations.
        phrases: [disaster, president, vip, fire, security, space, event]
      - text: They are issued by NOTAM.
        phrases: [notam, briefing, fss]
    followUp: Give me one reason, and the kind of notice that carries them.
  - id: oral-four-digit-number-military
    acsCodes: [PA.I.E.K3, PH.I.E.K3, UA.II.A.K3, CA.I.E.K3, CH.I.E.K3, AI.II.G.K3, HI.II.H.K3]
    source: {doc: AIM, locator: 3-5-2, keyTerms: [four number characters, three number characters]}
    question: What does a four-digit number on a military training route tell you?
    keyPoints:
      - text: The whole route stays at or below 1,500 feet above the ground.
        phrases: ['1500']
    followUp: How high does that route go?
  - id: oral-restricted-area-need-enter
    acsCodes: [PA.I.E.K3, PH.I.E.K3, UA.II.A.K2, CA.I.E.K3, CH.I.E.K3, AI.II.G.K3, HI.II.H.K3]
    source: {doc: AIM, locator: 3-4-3, keyTerms: [often invisible]}
    question: What is a restricted area, and what do you need to enter an active one?
    keyPoints:
      - text: It holds hazards such as artillery fire and missiles.
        phrases: [hazards, artillery, missile, gunnery, dangerous, hazardous]
      - text: You need authorization to enter.
        phrases: [authorization, permission, clearance, approval]
    followUp: What goes on inside, and who has to agree?
  - id: oral-fly-vfr-active-moa
    acsCodes: [PA.I.E.K3, PH.I.E.K3, CA.I.E.K3, CH.I.E.K3, AI.II.G.K3, HI.II.H.K3]
    source: {doc: AIM, locator: 3-4-5, keyTerms: [extreme caution]}
    question: May you fly VFR through an active MOA?
    keyPoints:
      - text: Yes, VFR flight is allowed.
        phrases: [yes, allowed, legal, can fly, may fly]
      - text: Use extreme caution.
        phrases: [caution, careful, vigilant, contact, lookout]
    followUp: Is it barred, and how should you fly there?
  - id: oral-need-special-vfr-airplane
    acsCodes: [PA.I.E.K4, CA.I.E.K4, AI.II.G.K5]
    source: {doc: 14 CFR 91, locator: '91.157', keyTerms: [Except for helicopters]}
    question: What do you need for special VFR in an airplane?
    keyPoints:
      - text: You need an ATC clearance.
        phrases: [clearance, cleared]
      - text: You need 1 mile of visibility.
        phrases: ['1']
      - text: You must stay clear of clouds.
        phrases: [clear clouds]
      - text: After sunset the pilot and airplane must be instrument qualified.
        phrases: [instrument, ifr]
    followUp: Give me what you ask ATC for, the weather, and what changes after sunset.
  - id: oral-speed-limits-apply-low
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.117', keyTerms: [250 knots, 200 knots]}
    question: What speed limits apply at low altitude?
    keyPoints:
      - text: Below 10,000 feet MSL the limit is 250 knots.
        phrases: ['250']
      - text: Beneath Class B it is 200 knots, as it is up to 2,500 feet above the surface within 4 NM of a Class C or D primary airport.
        phrases: ['200']
    followUp: One applies below 10,000 feet, and another beneath Class B and near some airports.
  - id: oral-vfr-weather-minimums-class
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [3 statute miles, '2,000 feet horizontal']}
    question: What are the VFR weather minimums in Class D?
    keyPoints:
      - text: You need 3 miles of visibility.
        phrases: ['3']
      - text: Stay 500 feet below clouds.
        phrases: [500 below, 500 under]
      - text: Stay 1,000 feet above them.
        phrases: [1000 above, 1000 over]
      - text: Stay 2,000 feet away horizontally.
        phrases: ['2000']
    followUp: Give me the visibility and all three cloud distances.
  - id: oral-vfr-weather-minimums-class-b
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [5 statute miles, Clear of Clouds]}
    question: What are the VFR weather minimums in Class B?
    keyPoints:
      - text: You need 3 miles of visibility.
        phrases: ['3']
      - text: You must stay clear of clouds.
        phrases: [clear clouds]
    followUp: How much visibility, and how far from clouds?
  - id: oral-vfr-minimums-class-e
    acsCodes: [PA.I.E.K1, PH.I.E.K1, CA.I.E.K1, CH.I.E.K1, AI.II.G.K1, HI.II.H.K1]
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [5 statute miles, Clear of Clouds]}
    question: What are the VFR minimums in Class E at 10,500 feet MSL?
    keyPoints:
      - text: You need 5 miles of visibility.
        phrases: ['5']
      - text: Stay 1,000 feet above and below clouds.
        phrases: ['1000']
      - text: Stay 1 mile from them horizontally.
        phrases: [1 mile, 1 sm]
    followUp: The visibility and the cloud distances both grow up there. To what?
  - id: oral-weather-airplane-need-day
    acsCodes: [PA.I.E.K1, CA.I.E.K1, AI.II.G.K1]
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [For helicopters]}
    question: What weather does an airplane need by day in Class G at 1,000 feet above the ground?
    keyPoints:
      - text: You need 1 mile of visibility.
        phrases: ['1']
      - text: You must stay clear of clouds.
        phrases: [clear clouds]
    followUp: How much visibility, and how far from clouds?
