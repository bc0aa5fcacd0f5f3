questions:
  - id: oral-flight-steady-green-flashing
    acsCodes: [PA.III.A.K3, PH.III.B.K3, CA.III.A.K3, CH.III.B.K3, AI.VI.A.K3, HI.VI.B.K3]
    source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Steady green, Flashing green]}
    question: In flight, what do steady green and flashing green light signals mean?
    keyPoints:
      - text: Steady green means cleared to land.
        phrases: [cleared land, clear land]
      - text: Flashing green means return for landing.
        phrases: [return, come back]
    followUp: Which one is a clearance, and what does the other ask of you?
  - id: oral-flight-steady-red-flashing
    acsCodes: [PA.III.A.K3, PH.III.B.K3, CA.III.A.K3, CH.III.B.K3, AI.VI.A.K3, HI.VI.B.K3]
    source: {doc: 14 CFR 91, locator: '91.125', keyTerms: [Steady red, Flashing red]}
    question: In flight, what do steady red and flashing red light signals mean?
    keyPoints:
      - text: Steady red means give way and keep circling.
        phrases: [circling, give way, yield]
      - text: Flashing red means that the airport is unsafe, so do not land.
        phrases: [unsafe, not land]
    followUp: One keeps you in the pattern and one sends you away. Say more.
  - id: oral-radio-failed-want-land
    acsCodes: [PA.III.A.K5, PH.III.B.K5, CA.III.A.K5, CH.III.B.K5, AI.VI.A.K5, HI.VI.B.K5]
    source: {doc: AIM, locator: 4-2-13, keyTerms: [Transmitter and receiver inoperative]}
    question: Your radio has failed and you want to land at a Class D airport. What do you do?
    keyPoints:
      - text: Stay outside or above until you see the traffic flow.
        phrases: [outside, above, flow, observe]
      - text: Join the pattern and watch for light signals.
        phrases: [light]
    followUp: Where do you wait, and what do you watch for?
  - id: oral-transponder-codes-use-vfr
    acsCodes: [PA.III.A.K4, PH.III.B.K4, CA.III.A.K4, CH.III.B.K4, AI.VI.A.K4, HI.VI.B.K4]
    source: {doc: AIM, locator: 4-1-20, keyTerms: [Code 1200, '7500, 7600 or 7700']}
    question: Which transponder codes do you use for VFR, and which three set off alarms?
    keyPoints:
      - text: VFR is 1200.
        phrases: ['1200']
      - text: A hijacking is 7500.
        phrases: ['7500']
      - text: A radio failure is 7600.
        phrases: ['7600']
      - text: An emergency is 7700.
        phrases: ['7700']
    followUp: Give me the VFR code, then hijack, radio failure and emergency.
  - id: oral-begin-distress-call-urgency
    acsCodes: [PA.III.A.K2, PH.III.B.K2, CA.III.A.K2, CH.III.B.K2, AI.VI.A.K2, HI.VI.B.K2]
    source: {doc: AIM, locator: 6-3-1, keyTerms: [MAYDAY, PAN-PAN]}
    question: How do you begin a distress call and an urgency call, and on what emergency frequency?
    keyPoints:
      - text: A distress call begins with Mayday.
        phrases: [mayday, may day]
      - text: An urgency call begins with Pan-Pan.
        phrases: [pan]
      - text: The emergency frequency is 121.5.
        phrases: ['121.5']
    followUp: Give me both words and the frequency.
  - id: oral-aircraft-make-its-strongest
    acsCodes: [PA.III.B.R3, PH.III.C.R3, CA.III.B.R3, CH.III.C.R3, AI.VI.B.R3, HI.VI.C.R3]
    source: {doc: AIM, locator: 7-4-3, keyTerms: ['HEAVY, CLEAN, and SLOW']}
    question: When does an aircraft make its strongest wake?
    keyPoints:
      - text: It is strongest when the aircraft is heavy.
        phrases: [heavy]
      - text: The aircraft is also clean, with gear and flaps up.
        phrases: [clean, flaps up]
      - text: And it is slow.
        phrases: [slow, low speed]
    followUp: Think of its weight, configuration and speed.
  - id: oral-avoid-wake-turbulence-landing
    acsCodes: [PA.III.B.R3, PH.III.C.R3, CA.III.B.R3, CH.III.C.R3, AI.VI.B.R3, HI.VI.C.R3]
    source: {doc: AIM, locator: 7-4-6, keyTerms: [touchdown point, rotation point]}
    question: How do you avoid wake turbulence when landing behind a large jet?
    keyPoints:
      - text: Stay at or above its flight path.
        phrases: [above, higher]
      - text: Touch down beyond its touchdown point.
        phrases: [beyond, past, after, long]
    followUp: Where is your path, and where do you touch down?
