title: Rusty in the clouds
summary: Your last approach was a long time ago.
track: instrument
order: 180
aircraft: single
terrain: coast
icon: compass
attitude: anti-authority
decisions:
  - id: step-1
    situation: {enduranceMin: 220, sky: overcast, weather: 800 ft overcast, daylightMin: 280}
    prompt: Your logbook shows three approaches in the last six months. A cloud layer covers the coast, and the family is packed.
    lesson: instrument-currency
    choices:
      - text: Bring an instructor to act as pilot in command
        next: step-2a
      - text: File anyway. The currency rule is overkill for a thin layer
        attitude: anti-authority
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 190, sky: fog, weather: In cloud, daylightMin: 250}
    prompt: In cloud, ATC reads a fast reroute. You catch about half of it.
    lesson: clearance
    choices:
      - text: Ask for it again, slowly
        next: step-3a
      - text: Read back what you caught. You can work out the rest
        attitude: macho
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 195, sky: fog, weather: In cloud, daylightMin: 255}
    prompt: You are behind the airplane, 300 feet off altitude, and a reroute is coming in.
    lesson: ask-early
    choices:
      - text: Fly the airplane, then ask for a heading and time
        next: step-3a
      - text: Load the new route right away, before you forget it
        attitude: impulsivity
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 150, sky: fog, weather: In cloud, daylightMin: 210}
    prompt: Settled on course, you notice that the attitude indicator and the turn coordinator disagree.
    lesson: trust-instruments
    choices:
      - text: Cross-check the others and cover the faulty one
        next: step-4a
      - text: Correct at once on the attitude indicator, your main instrument
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 175, sky: fog, weather: In cloud, daylightMin: 235}
    prompt: ATC asks where you are going. You feel level, but the heading keeps changing.
    lesson: trust-instruments
    choices:
      - text: Believe the gauges, level the wings and ask for vectors
        next: step-4a
      - text: Hold it as it feels. The heading indicator must be drifting
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 120, sky: overcast, weather: '600 ft here, VFR inland', daylightMin: 180}
    prompt: Your navigation display now fails as well. The destination needs an approach; an airport 25 minutes inland is clear.
    lesson: malfunction-report
    choices:
      - text: Report it and take vectors to the clear airport
        next: out-in-the-sunshine
      - text: Fly the approach on the backup. You have practiced that
        attitude: macho
        next: full-scale-deflection
  - id: step-4b
    situation: {enduranceMin: 140, sky: fog, weather: In cloud, daylightMin: 200}
    prompt: The wind noise rises and the altimeter unwinds.
    lesson: trust-instruments
    choices:
      - text: Power back, wings level, then nose up
        next: recovered-at-900-feet
      - text: Pull back at once to stop the descent
        attitude: impulsivity
        next: graveyard-spiral
endings:
  - id: out-in-the-sunshine
    outcome: safe
    title: Out in the sunshine
    text: You land visually, and book a proficiency check.
  - id: full-scale-deflection
    outcome: close-call
    title: Full-scale deflection
    text: You break out far off course, with a tower level with the wing.
  - id: recovered-at-900-feet
    outcome: close-call
    title: Recovered at 900 feet
    text: You declare, and a controller leads you to clear air.
  - id: graveyard-spiral
    outcome: accident
    title: Graveyard spiral
    text: The pull tightens the turn until the airplane is beyond recovery.
lessons:
  - id: instrument-currency
    text: IFR takes six approaches, holding and tracking within the 6 preceding calendar months.
    source: {doc: 14 CFR 61, locator: '61.57', keyTerms: [Six instrument approaches]}
  - id: clearance
    text: Keep to your clearance until it is amended, unless there is an emergency. If in doubt, ask.
    source: {doc: 14 CFR 91, locator: '91.123', keyTerms: [amended clearance]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
  - id: trust-instruments
    text: 'Recover by the instruments, not by feel. Nose low: reduce power, level the wings, then raise the nose.'
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [sensory sensations other than sight]}
  - id: malfunction-report
    text: Under IFR, tell ATC about failed navigation, approach or radio equipment, and what help you need.
    source: {doc: 14 CFR 91, locator: '91.187', keyTerms: [malfunctions]}
