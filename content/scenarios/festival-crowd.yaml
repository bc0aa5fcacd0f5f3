title: Over the crowd
summary: The organizer wants a shot from right above the audience.
track: drone
order: 210
aircraft: drone
terrain: city
icon: ferris-wheel
attitude: macho
decisions:
  - id: step-1
    situation: {enduranceMin: 28, sky: clear, weather: 'Clear, calm', daylightMin: 70}
    prompt: Your 2-pound drone is not in any category for flight over people. The organizer wants a pass over the audience.
    lesson: drone-people
    choices:
      - text: Offer an angled shot from over the empty field
        next: step-2a
      - text: Make one high, smooth pass. You have the skill for it
        attitude: macho
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 20, sky: clear, weather: 'Clear, calm', daylightMin: 45}
    prompt: People begin to spread blankets in the field under your drone.
    lesson: drone-people
    choices:
      - text: Move to a roped-off area
        next: step-3a
      - text: Keep filming and edge closer. People will sit where they like
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 22, sky: clear, weather: 'Clear, calm', daylightMin: 50}
    prompt: As you near the crowd, the control signal drops to one bar.
    lesson: drone-condition
    choices:
      - text: Bring it back to a roped-off area
        next: step-3a
      - text: Continue. Return-to-home will catch a lost link
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 25, sky: clear, weather: Dusk, daylightMin: -5}
    prompt: The sun has set and the main act is starting. Your anti-collision light is in the car.
    lesson: drone-lighting
    choices:
      - text: Land and fit the light
        next: step-4a
      - text: Keep filming by the stage. The light is meant for real darkness
        attitude: anti-authority
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 14, sky: clear, weather: 'Clear, calm', daylightMin: 20}
    prompt: You are over the audience, and the picture is stuttering.
    lesson: drone-people
    choices:
      - text: Leave by the shortest way, land and reset
        next: step-4a
      - text: Go lower and closer, where you can fly it by eye
        attitude: macho
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 12, sky: clear, weather: Dusk, daylightMin: -25}
    prompt: Lit and clear of people, you are asked to fly a second drone at the same time for another angle.
    lesson: drone-one-at-a-time
    choices:
      - text: Decline, and finish the planned shots
        next: a-great-reel
      - text: Park one in a hover and fly the other
        attitude: macho
        next: one-too-many
  - id: step-4b
    situation: {enduranceMin: 9, sky: clear, weather: Dusk, daylightMin: -10}
    prompt: The link drops, and the drone falls. A spectator is knocked out briefly, then says that he is fine.
    lesson: drone-report
    choices:
      - text: Get him medical help and report to the FAA
        next: reported
      - text: Take his word for it, and skip the paperwork
        attitude: anti-authority
        next: traced
endings:
  - id: a-great-reel
    outcome: safe
    title: A great reel
    text: The angled shots look better than the overhead would have.
  - id: one-too-many
    outcome: violation
    title: One too many
    text: While you watch one drone, the other drifts into a light tower.
  - id: reported
    outcome: accident
    title: Reported
    text: He recovers. You file the report and answer for flying over people.
  - id: traced
    outcome: violation
    title: Traced
    text: The FAA finds you, and the missing report makes everything worse.
lessons:
  - id: drone-people
    text: Do not fly over unprotected people outside your crew unless the operation fits a category that allows it.
    source: {doc: 14 CFR 107, locator: '107.39', keyTerms: [over a human being]}
  - id: drone-condition
    text: Check the drone before every flight, and stop when it is no longer safe to operate.
    source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [condition for safe operation]}
  - id: drone-lighting
    text: In civil twilight and at night, the drone needs a flashing light that is visible for 3 miles.
    source: {doc: 14 CFR 107, locator: '107.29', keyTerms: [anti-collision lighting]}
  - id: drone-one-at-a-time
    text: One person may fly only one drone at a time.
    source: {doc: 14 CFR 107, locator: '107.35', keyTerms: [more than one unmanned aircraft]}
  - id: drone-report
    text: Report serious injury, loss of consciousness, or over $500 of damage to other property within 10 days.
    source: {doc: 14 CFR 107, locator: '107.9', keyTerms: [10 calendar days]}
