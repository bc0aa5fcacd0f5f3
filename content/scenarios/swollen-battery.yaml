title: The swollen battery
summary: One battery is left, and a third of the field is unmapped.
track: drone
order: 220
aircraft: drone
terrain: plains
icon: battery
attitude: invulnerability
decisions:
  - id: step-1
    situation: {enduranceMin: 24, sky: scattered, weather: Wind 12 kt, daylightMin: 120}
    prompt: Your last charged battery was dropped this morning and looks puffy. Charging a good one takes 50 minutes.
    lesson: drone-battery
    choices:
      - text: Set it aside and charge a good one
        next: step-2a
      - text: Use it. It still shows full and feels cool
        attitude: invulnerability
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 25, sky: scattered, weather: Wind 16 kt, daylightMin: 65}
    prompt: With a good battery, the plan needs 23 minutes and ends at the far, downwind corner.
    lesson: drone-preflight
    choices:
      - text: Split it into two flights
        next: step-3a
      - text: Start now and run it in one go. It fits with two minutes spare
        attitude: impulsivity
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 15, sky: scattered, weather: Wind 14 kt, daylightMin: 115}
    prompt: Four minutes in, the charge drops suddenly and a battery warning appears.
    lesson: drone-condition
    choices:
      - text: Land now and change to a good battery
        next: step-3a
      - text: Carry on. That warning is often a false alarm
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 14, sky: overcast, weather: Wind 20 kt, daylightMin: 45}
    prompt: The wind has risen. Flying upwind, the drone barely makes headway.
    lesson: drone-preflight
    choices:
      - text: Bring it home while there is plenty of charge
        next: step-4a
      - text: Finish the far rows first. You can fight it home in sport mode
        attitude: macho
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 6, sky: overcast, weather: Wind 18 kt, daylightMin: 50}
    prompt: The drone is far downwind and the battery is falling fast.
    lesson: drone-condition
    choices:
      - text: Land it in the field and walk out to it
        next: step-4a
      - text: Finish this row. There is always a hidden reserve
        attitude: invulnerability
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 10, sky: overcast, weather: Wind 20 kt, daylightMin: 30}
    prompt: The drone is down, with a nick in one propeller. The farmer asks whether you can finish today.
    lesson: drone-condition
    choices:
      - text: Replace the propeller and return tomorrow
        next: mapped-by-morning
      - text: Fly again. He is the customer, and he expects it
        attitude: resignation
        next: shaken-apart
  - id: step-4b
    situation: {enduranceMin: 2, sky: overcast, weather: Wind 20 kt, daylightMin: 40}
    prompt: The battery is critical. A busy highway lies between the drone and you.
    lesson: drone-condition
    choices:
      - text: Put it down in the crop now
        next: a-long-search
      - text: Fly it home across the highway. You can just make it
        attitude: macho
        next: on-the-highway
endings:
  - id: mapped-by-morning
    outcome: safe
    title: Mapped by morning
    text: In calm air the last rows take 12 minutes.
  - id: shaken-apart
    outcome: close-call
    title: Shaken apart
    text: The propeller fails and the drone drops into the corn. The data is lost.
  - id: a-long-search
    outcome: close-call
    title: A long search
    text: You find the drone at dusk, muddy but whole.
  - id: on-the-highway
    outcome: accident
    title: On the highway
    text: It falls onto a truck. The damage is well over $500, so you must report it.
lessons:
  - id: drone-battery
    text: A damaged or mishandled lithium battery can catch fire and cause a loss of control.
    source: {doc: AC 107-2A, locator: B-3, keyTerms: [Lithium-based batteries]}
  - id: drone-preflight
    text: Before flight, assess the site, brief the crew, and check the link and the power for the time planned.
    source: {doc: 14 CFR 107, locator: '107.49', keyTerms: [enough available power]}
  - id: drone-condition
    text: Check the drone before every flight, and stop when it is no longer safe to operate.
    source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [condition for safe operation]}
