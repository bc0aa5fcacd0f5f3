title: Tower in the mist
summary: The inspection is due today and the cloud is low.
track: drone
order: 230
aircraft: drone
terrain: forest
icon: tokyo-tower
attitude: resignation
decisions:
  - id: step-1
    situation: {enduranceMin: 30, sky: overcast, weather: 'Ceiling 700 ft, 4 SM', daylightMin: 300}
    prompt: You are to inspect a 350-foot tower in Class G airspace, under a 700-foot ceiling.
    lesson: drone-weather
    choices:
      - text: Inspect only up to 200 feet for now
        next: step-2a
      - text: Go to the top. No aircraft flies that close to a tower
        attitude: anti-authority
        next: step-2b
  - id: step-2a
    situation: {enduranceMin: 20, sky: overcast, weather: 'Ceiling 700 ft, 4 SM', daylightMin: 280}
    prompt: The site manager says that the top antennas are the whole point, and that he will hire someone else.
    lesson: drone-weather
    choices:
      - text: Explain the limit, land and wait
        next: step-3a
      - text: Climb. He will only get someone else to do it
        attitude: resignation
        next: step-3b
  - id: step-2b
    situation: {enduranceMin: 22, sky: fog, weather: 'Ceiling 500 ft, 3 SM', daylightMin: 290}
    prompt: Near the top, the drone fades in and out of view.
    lesson: drone-sight
    choices:
      - text: Descend, land and wait
        next: step-3a
      - text: Finish by the camera, which still has a clear picture
        attitude: invulnerability
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 30, sky: fog, weather: 'Ceiling 1,000 ft, 2 SM', daylightMin: 200}
    prompt: The ceiling has lifted, but drizzle has cut the visibility to 2 miles.
    lesson: drone-weather
    choices:
      - text: Keep waiting
        next: step-4a
      - text: Launch now, while the ceiling is up
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 14, sky: fog, weather: 'Mist, 2 SM', daylightMin: 270}
    prompt: The lens is fogging, and you are not sure where the guy wires are.
    lesson: drone-condition
    choices:
      - text: Back out the way you came, and land
        next: step-4a
      - text: Keep going. The job has to be done either way
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 28, sky: scattered, weather: 'Ceiling 3,000 ft, 10 SM', daylightMin: 110}
    prompt: It clears, and you finish the tower. The manager asks for a view from 600 feet over the lake, half a mile away.
    lesson: drone-altitude
    choices:
      - text: Take it from 400 feet
        next: every-bolt-in-focus
      - text: Go to 600. The limit is a formality over an empty lake
        attitude: anti-authority
        next: too-high
  - id: step-4b
    situation: {enduranceMin: 8, sky: fog, weather: 'Mist, 1 SM', daylightMin: 190}
    prompt: You have lost sight of the drone. Its automatic return would fly a straight line past the tower.
    lesson: drone-sight
    choices:
      - text: Use the map to move it clear, then descend into view
        next: there-it-is
      - text: Press return-to-home right away
        attitude: impulsivity
        next: guy-wire
endings:
  - id: every-bolt-in-focus
    outcome: safe
    title: Every bolt in focus
    text: The report goes out the same day.
  - id: too-high
    outcome: violation
    title: Too high
    text: Away from the structure the limit is 400 feet. A floatplane passes at your height.
  - id: there-it-is
    outcome: close-call
    title: There it is
    text: The drone appears out of the mist with two minutes of battery.
  - id: guy-wire
    outcome: accident
    title: Guy wire
    text: The drone hits a wire and falls on the equipment shelter.
lessons:
  - id: drone-weather
    text: You need 3 miles of visibility, and must stay 500 feet below cloud and 2,000 feet from it.
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [3 statute miles]}
  - id: drone-sight
    text: The crew must be able to see the drone, unaided, for the whole flight.
    source: {doc: 14 CFR 107, locator: '107.31', keyTerms: [throughout the entire flight]}
  - id: drone-condition
    text: Check the drone before every flight, and stop when it is no longer safe to operate.
    source: {doc: 14 CFR 107, locator: '107.15', keyTerms: [condition for safe operation]}
  - id: drone-altitude
    text: Stay within 400 feet of the ground, or of a structure that you are within 400 feet of.
    source: {doc: 14 CFR 107, locator: '107.51', keyTerms: [400 feet above ground level]}
