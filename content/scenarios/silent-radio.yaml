title: The silent radio
summary: The frequency has gone quiet, and you are in cloud.
track: instrument
order: 170
aircraft: single
terrain: mountains
icon: radio
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 190, sky: overcast, weather: 'In cloud at 6,000 ft', daylightMin: 220}
    prompt: You have heard nothing for ten minutes, and Center does not answer.
    lesson: lost-communications
    choices:
      - text: Hold your course and try the other radio and last frequency
        next: step-2a
      - text: Start down now, to get below the cloud
        attitude: impulsivity
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 180, sky: overcast, weather: 'In cloud at 6,000 ft', daylightMin: 210}
    prompt: Both radios are dead. You were assigned 6,000, and the next segment has a minimum altitude of 8,000.
    lesson: lost-communications
    choices:
      - text: Squawk 7600, fly the cleared route, and climb to 8,000 for that segment
        next: step-3a
      - text: Go direct and lower. The cleared route makes no sense now
        attitude: anti-authority
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 182, sky: fog, weather: 'In cloud at 5,000 ft', daylightMin: 212}
    prompt: You are below your assigned altitude, still in cloud, with hills ahead.
    lesson: lost-communications
    choices:
      - text: Climb back and follow the lost-communications rules
        next: step-3a
      - text: Go a little lower. The bases were reported near here
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 140, sky: scattered, weather: 'Clear, 20 SM', daylightMin: 170}
    prompt: You fly out into wide clear skies with an airport below. Your destination, an hour on, is in cloud.
    lesson: lost-communications-vfr
    choices:
      - text: Stay VFR and land here
        next: step-4a
      - text: Fly on as cleared. The landing rule would only strand you
        attitude: anti-authority
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 170, sky: fog, weather: 'In cloud, hills near', daylightMin: 200}
    prompt: The GPS paints the terrain ahead in yellow, then red.
    lesson: lost-communications
    choices:
      - text: Climb to a safe altitude, rejoin the route and land when clear
        next: step-4a
      - text: You cannot climb without a clearance. Hold on for a break
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 125, sky: clear, weather: Clear, daylightMin: 140}
    prompt: On the ground, the radios come back to life when you tap the panel.
    lesson: airworthy
    choices:
      - text: Phone ATC, and have the fault found
        next: a-loose-connector
      - text: Check both radios with a call, then depart
        attitude: invulnerability
        next: silent-again
  - id: step-4b
    situation: {enduranceMin: 100, sky: fog, weather: 'In cloud, hills near', daylightMin: 130}
    prompt: Still in cloud, and now unsure of your position, you catch sight of a hillside through a small hole.
    lesson: lost-communications
    choices:
      - text: Climb, find yourself and fly a published approach
        next: down-the-approach
      - text: Spiral down through the hole before it closes
        attitude: impulsivity
        next: the-hole-closes
endings:
  - id: a-loose-connector
    outcome: safe
    title: A loose connector
    text: The shop fixes it in 20 minutes, and ATC thanks you for the call.
  - id: silent-again
    outcome: close-call
    title: Silent again
    text: The radios quit in the climb, and ATC clears the airspace for you a second time.
  - id: down-the-approach
    outcome: close-call
    title: Down the approach
    text: You land safely, and are given a phone number to call.
  - id: the-hole-closes
    outcome: accident
    title: The hole closes
    text: You lose sight of the hill halfway around the turn.
lessons:
  - id: lost-communications
    text: With the radio out in cloud, fly the cleared route at the highest of the assigned, minimum and expected altitudes.
    source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [last ATC clearance]}
  - id: lost-communications-vfr
    text: With the radio out, if you reach VFR conditions, stay VFR and land as soon as practicable.
    source: {doc: 14 CFR 91, locator: '91.185', keyTerms: [land as soon as practicable]}
  - id: airworthy
    text: You decide whether the aircraft is safe to fly, and you must end the flight when it is not.
    source: {doc: 14 CFR 91, locator: '91.7', keyTerms: [discontinue the flight]}
