title: The fading engine
summary: A humid morning, a long stretch of forest and a slow loss of rpm.
track: airplane
order: 60
aircraft: single
terrain: forest
icon: gear
attitude: impulsivity
decisions:
  - id: step-1
    situation: {enduranceMin: 220, sky: scattered, weather: '16°C, humid', daylightMin: 480}
    prompt: After a night of rain, your first fuel sample has a bead of water at the bottom.
    lesson: fuel-water
    choices:
      - text: Drain every sump until the samples are clean
        next: step-2
      - text: Pour it out and get going. The water is out now
        attitude: impulsivity
        next: step-1b
  - id: step-1b
    situation: {enduranceMin: 218, sky: scattered, weather: '16°C, humid', daylightMin: 470}
    prompt: The engine stumbles once in the run-up, then smooths out.
    lesson: fuel-water
    choices:
      - text: Shut down and drain the tanks properly
        next: step-2
      - text: Take off. It has cleared, and the run-up is normal
        attitude: invulnerability
        next: step-2
  - id: step-2
    situation: {enduranceMin: 170, sky: overcast, weather: '14°C, near the dew point', daylightMin: 420}
    prompt: Over the forest, the rpm of your fixed-pitch propeller has crept down by 150.
    lesson: carburetor-ice
    choices:
      - text: Apply full carburetor heat
        next: step-3a
      - text: Add throttle to restore cruise rpm
        attitude: impulsivity
        next: step-3b
  - id: step-3a
    situation: {enduranceMin: 165, sky: overcast, weather: '14°C, near the dew point', daylightMin: 415}
    prompt: With the heat on, the engine runs rougher for a moment.
    lesson: carburetor-ice
    choices:
      - text: Leave it on and turn toward an airport
        next: step-4a
      - text: Turn the heat off again. It made things worse
        attitude: impulsivity
        next: step-4b
  - id: step-3b
    situation: {enduranceMin: 155, sky: rain, weather: '13°C, drizzle', daylightMin: 405}
    prompt: The throttle is wide open, the rpm is still falling and the engine is shaking.
    lesson: ask-early
    choices:
      - text: Full carburetor heat, tell ATC and turn toward an airport
        next: step-4a
      - text: The engine is failing, and there is nothing to do but wait
        attitude: resignation
        next: step-4b
  - id: step-4a
    situation: {enduranceMin: 145, sky: overcast, weather: '14°C, near the dew point', daylightMin: 395}
    prompt: The power comes back. You are about to close the throttle for a long descent.
    lesson: carburetor-ice
    choices:
      - text: Use carburetor heat on the way down
        next: smooth-all-the-way
      - text: Leave the heat off. The ice is gone
        attitude: invulnerability
        next: nothing-on-final
  - id: step-4b
    situation: {enduranceMin: 148, sky: rain, weather: '13°C, drizzle', daylightMin: 398}
    prompt: The engine quits. A hayfield is within easy reach, and the airport is at the very edge of your glide.
    lesson: forced-landing
    choices:
      - text: Best glide, and land in the field
        next: in-the-hay
      - text: Fly a perfect glide and make the runway
        attitude: macho
        next: short-of-the-runway
endings:
  - id: smooth-all-the-way
    outcome: safe
    title: Smooth all the way
    text: The engine answers at once when you add power on final.
  - id: nothing-on-final
    outcome: close-call
    title: Nothing on final
    text: The engine barely responds when you need it. You reach the runway by a few feet.
  - id: in-the-hay
    outcome: close-call
    title: In the hay
    text: You roll to a stop unhurt. By the time help arrives, the ice has melted.
  - id: short-of-the-runway
    outcome: accident
    title: Short of the runway
    text: You raise the nose to reach it, and sink into the trees.
lessons:
  - id: fuel-water
    text: If a fuel sample shows water, keep draining until none appears.
    source: {doc: FAA-H-8083-25C, locator: 7-28, keyTerms: [no trace appears]}
  - id: carburetor-ice
    text: With a fixed-pitch propeller, falling rpm is the first sign of carburetor ice. It is most dangerous at low power in a descent.
    source: {doc: FAA-H-8083-25C, locator: 7-10, keyTerms: [decrease in engine rpm]}
  - id: ask-early
    text: The moment you doubt your position, fuel or weather, you are in an urgency condition. Ask for help then.
    source: {doc: AIM, locator: 6-1-2, keyTerms: [becomes doubtful]}
  - id: forced-landing
    text: Without power, fly best glide speed, choose a field early and keep to it.
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [best glide speed]}
