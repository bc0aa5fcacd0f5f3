title: The roof by the airport
summary: A quick real estate job turns out to be in Class D airspace.
track: drone
order: 200
aircraft: drone
terrain: airport
icon: house
attitude: anti-authority
decisions:
  - id: step-1
    situation: {enduranceMin: 26, sky: clear, weather: 'Clear, light wind', daylightMin: 240}
    prompt: At the house, your map shows Class D airspace from the surface. The agent says that the last pilot "just flew".
    lesson: drone-airspace
    choices:
      - text: Request authorization first
        next: step-2a
      - text: Keep it short. The rule is meant for flights near the runway
        attitude: anti-authority
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 24, sky: clear, weather: 'Clear, light wind', daylightMin: 220}
    prompt: You are authorized up to 100 feet. The agent wants a view from 250.
    lesson: drone-airspace
    choices:
      - text: Stay at 100 feet
        next: step-3a
      - text: Go to 250 for one shot. The grid limits are overcautious
        attitude: anti-authority
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 21, sky: clear, weather: 'Clear, light wind', daylightMin: 235}
    prompt: The drone is at 200 feet when you notice airplanes turning final nearby.
    lesson: drone-airspace
    choices:
      - text: Land, and get authorization before flying again
        next: step-3a
      - text: Carry on. They are well above you
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 16, sky: clear, weather: 'Clear, light wind', daylightMin: 205}
    prompt: Flying within your authorization, you hear a helicopter but cannot see it.
    lesson: drone-yield
    choices:
      - text: Descend and land until it has passed
        next: step-4a
      - text: Keep filming. It will not be this low
        attitude: invulnerability
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 15, sky: clear, weather: 'Clear, light wind', daylightMin: 215}
    prompt: From up high, you hear a helicopter, and it is getting louder.
    lesson: drone-yield
    choices:
      - text: Land now, and fly only as authorized
        next: step-4a
      - text: Finish the shot. You can get down in seconds
        attitude: macho
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 7, sky: scattered, weather: Wind rising, daylightMin: 190}
    prompt: One shot remains, from behind the trees, where you could not see the drone.
    lesson: drone-sight
    choices:
      - text: Change the battery and walk to where you can see
        next: sold
      - text: Get it quickly on the screen, while the battery lasts
        attitude: impulsivity
        next: in-the-branches
  - id: step-4b
    situation: {enduranceMin: 12, sky: clear, weather: 'Clear, light wind', daylightMin: 200}
    prompt: A medical helicopter comes over the trees, low and heading for your drone.
    lesson: drone-yield
    choices:
      - text: Descend away from its path at once
        next: a-near-miss
      - text: Hold a steady hover, and leave the pilot to avoid it
        attitude: resignation
        next: collision
endings:
  - id: sold
    outcome: safe
    title: Sold
    text: The pictures are good, and your authorization is on file.
  - id: in-the-branches
    outcome: violation
    title: In the branches
    text: Out of sight, the drone hits a limb that the camera never showed.
  - id: a-near-miss
    outcome: close-call
    title: A near miss
    text: The helicopter swerves, and its pilot reports you to the tower.
  - id: collision
    outcome: accident
    title: Collision
    text: The drone goes through the helicopter's windshield.
lessons:
  - id: drone-airspace
    text: Class B, C, D and airport surface Class E airspace need ATC authorization first.
    source: {doc: 14 CFR 107, locator: '107.41', keyTerms: [prior authorization]}
  - id: drone-yield
    text: A drone gives way to every aircraft.
    source: {doc: 14 CFR 107, locator: '107.37', keyTerms: [yield the right of way]}
  - id: drone-sight
    text: The crew must be able to see the drone, unaided, for the whole flight.
    source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [throughout the entire flight]}
