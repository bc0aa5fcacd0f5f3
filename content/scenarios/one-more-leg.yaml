title: One more leg
summary: A long day, a head cold and a night flight home.
track: airplane
order: 80
aircraft: single
terrain: city
icon: sleeping-face
attitude: anti-authority
decisions:
  - id: step-1
    situation: {enduranceMin: 200, sky: clear, weather: 'Clear, calm', daylightMin: 40}
    prompt: After a 12-hour workday you have a head cold and a 90-minute flight home. A colleague offers an antihistamine.
    lesson: medication
    choices:
      - text: Decline it, and think again about flying
        next: step-2a
      - text: Take it. The warning is overdone for one over-the-counter pill
        attitude: anti-authority
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 200, sky: clear, weather: 'Clear, calm', daylightMin: 20}
    prompt: You catch yourself reading the same forecast three times. There is a hotel across the road.
    lesson: fatigue
    choices:
      - text: Take a room
        next: step-3a
      - text: Have a strong coffee. It is only 90 minutes
        attitude: invulnerability
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 200, sky: clear, weather: 'Clear, calm', daylightMin: 10}
    prompt: Your nose is clear but your eyelids are heavy. You nearly leave the tow bar attached.
    lesson: medication
    choices:
      - text: Stop, and take a room
        next: step-3a
      - text: Go, and be strict with the checklist. You have flown tired before
        attitude: macho
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 200, sky: clear, weather: Clear night, daylightMin: -60}
    prompt: 'At the hotel your boss calls: there is a meeting at 7 a.m., and could you come back tonight?'
    lesson: authority
    choices:
      - text: Say no, and offer to join by phone
        next: step-4a
      - text: Fly back. It is not really your choice
        attitude: resignation
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 190, sky: clear, weather: Clear night, daylightMin: -30}
    prompt: Ten minutes after takeoff you find that you set the wrong course and missed two calls.
    lesson: fatigue
    choices:
      - text: Turn back and take a room
        next: step-4a
      - text: Engage the autopilot and carry on
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 190, sky: fog, weather: 'Fog, 1/2 SM', daylightMin: 660}
    prompt: Days later, rested and free of the cold and any medicine, you are ready to fly home. Fog covers the airport, but blue sky shows straight up.
    lesson: cloud-clearance
    choices:
      - text: Wait for it to lift
        next: home-wide-awake
      - text: Climb through it. The cloud rules are not meant for 200 feet of fog
        attitude: anti-authority
        next: blind-for-20-seconds
  - id: step-4b
    situation: {enduranceMin: 120, sky: clear, weather: 'Dark, no horizon', daylightMin: -130}
    prompt: Near home, over dark ground, you jerk awake in a descending turn.
    lesson: trust-instruments
    choices:
      - text: Reduce power, level the wings on the gauges, then climb
        next: 600-feet-to-spare
      - text: Pull back at once to stop the descent
        attitude: impulsivity
        next: the-tightening-turn
endings:
  - id: home-wide-awake
    outcome: safe
    title: Home, wide awake
    text: You fly home fit and in sunshine. The meeting managed without you.
  - id: blind-for-20-seconds
    outcome: violation
    title: Blind for 20 seconds
    text: You pop out on top, banked 30°, after flying in cloud with no clearance.
  - id: 600-feet-to-spare
    outcome: close-call
    title: 600 feet to spare
    text: You recover and land, wide awake with fright.
  - id: the-tightening-turn
    outcome: accident
    title: The tightening turn
    text: Pulling with the wings banked only steepens the spiral.
lessons:
  - id: medication
    text: Over-the-counter drugs such as antihistamines can dull judgment and alertness.
    source: {doc: AIM, locator: 8-1-1, keyTerms: [antihistamines]}
  - id: fatigue
    text: Fatigue may not show until you make a serious error. The cure is rest.
    source: {doc: AIM, locator: 8-1-1, keyTerms: [treacherous hazards]}
  - id: authority
    text: The pilot in command has the last word, and may depart from a rule as far as an emergency requires.
    source: {doc: 14 CFR 91, locator: '91.3', keyTerms: [final authority]}
  - id: cloud-clearance
    text: VFR needs the visibility and cloud clearance of the airspace that you are in, all the way.
    source: {doc: 14 CFR 91, locator: '91.155', keyTerms: [Distance from clouds]}
  - id: trust-instruments
    text: 'Recover by the instruments, not by feel. Nose low: reduce power, level the wings, then raise the nose.'
    source: {doc: FAA-H-8083-15B, locator: 7-2, keyTerms: [sensory sensations other than sight]}
