courses: [private-airplane, commercial-airplane, instructor-airplane]
questions:
  - id: oral-only-engine-quits-cruise
    acsCodes: [PA.IX.B.K1, CA.IX.B.K1, AI.XII.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 9-28, keyTerms: [best glide speed]}
    question: Your only engine quits in cruise. What do you do first?
    keyPoints:
      - text: Set best glide speed and trim for it.
        phrases: [glide]
      - text: Choose a field early and plan a pattern to it.
        phrases: [field, place land, landing spot, landing site, airport, somewhere land]
    followUp: What speed do you fly, and what do you look for?
  - id: oral-gliding-coming-up-short
    acsCodes: [PA.IX.B.K2a, CA.IX.B.K2a, AI.XII.B.K2a]
    source: {doc: FAA-H-8083-3C, locator: 3-21, keyTerms: [best glide airspeed, stretch]}
    question: You are gliding and coming up short. Should you raise the nose?
    keyPoints:
      - text: Hold best glide speed.
        phrases: [best glide, not stretch]
      - text: Pulling up only shortens the glide or stalls the wing.
        phrases: [shortens, stall, shorter, sink]
    followUp: What happens to your range at any speed but the best one?
  - id: oral-priority-touching-down-off
    acsCodes: [PA.IX.B.K1, CA.IX.B.K1, AI.XII.B.K1]
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [lowest possible controllable airspeed, dispensable structure]}
    question: What is your priority when touching down off-airport?
    keyPoints:
      - text: Touch down under control at the lowest safe speed.
        phrases: [lowest, slow, slowest, minimum speed]
      - text: Keep the cabin intact and let the wings take the impact.
        phrases: [cabin, occupant, cockpit, people, passenger]
    followUp: Which part of the airplane must survive, and how fast do you arrive?
  - id: oral-first-step-engine-fire
    acsCodes: [PA.IX.C.K3, CA.IX.C.K3, AI.XII.C.K3]
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [shut off the fuel supply, burning insulation]}
    question: How do you cut off an engine fire, and an electrical fire that you cannot isolate?
    keyPoints:
      - text: For an engine fire, shut off the fuel.
        phrases: [fuel, mixture]
      - text: For an electrical fire, turn off the master and alternator switches if conditions permit.
        phrases: [master, battery]
    followUp: What feeds each fire?
  - id: oral-fly-emergency-descent
    acsCodes: [PA.IX.A.K1, CA.IX.A.K1, AI.XII.A.K1]
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [emergency descent, 30 to 45°]}
    question: How do you fly an emergency descent?
    keyPoints:
      - text: Close the throttle.
        phrases: [throttle, idle, power off]
      - text: Bank 30 to 45 degrees.
        phrases: [bank, turn, spiral]
      - text: Descend at the highest speed allowed.
        phrases: [speed, airspeed, vno, vne]
    followUp: Tell me about power, bank and speed.
  - id: oral-elt-inspected-its-battery
    acsCodes: [PA.IX.D.K1, CA.IX.D.K1, AI.XII.D.K1]
    source: {doc: 14 CFR 91, locator: '91.207', keyTerms: [1 cumulative hour, 12 calendar months]}
    question: When is an ELT inspected, and when is its battery replaced?
    keyPoints:
      - text: It is inspected every 12 calendar months.
        phrases: ['12', annual, year]
      - text: Replace the battery after 1 hour of total use.
        phrases: [1 hour, an hour]
      - text: Also replace it at half of its useful life.
        phrases: [half, '50']
    followUp: Give me the inspection interval and both battery limits.
  - id: oral-alternator-fails
    acsCodes: [PA.IX.C.K2a, CA.IX.C.K2a, AI.XII.C.K2a]
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [non-essential loads, nearest suitable airport]}
    question: Your alternator fails. What do you do?
    keyPoints:
      - text: Shed the loads that you do not need.
        phrases: [shed, turn off, decrease load, shut off, conserve]
      - text: Land at the nearest suitable airport.
        phrases: [land, divert]
    followUp: What is powering the radios now, and for how long?
  - id: oral-instruments-usually-lose-vacuum
    acsCodes: [PA.IX.C.K2b, CA.IX.C.K2b, AI.XII.C.K2b]
    source: {doc: FAA-H-8083-25C, locator: 8-16, keyTerms: [vacuum pressure, Cross-checking]}
    question: Which instruments do you usually lose with the vacuum pump?
    keyPoints:
      - text: You lose the attitude indicator.
        phrases: [attitude, horizon]
      - text: You lose the heading indicator.
        phrases: [heading, directional, dg]
    followUp: Two gyros run on suction. Which?
  - id: oral-door-pops-open-just
    acsCodes: [PA.IX.C.K5, CA.IX.C.K5, AI.XII.C.K5]
    source: {doc: FAA-H-8083-3C, locator: 18-1, keyTerms: [Concentrate on flying the airplane]}
    question: A door pops open just after takeoff. What do you do?
    keyPoints:
      - text: Keep flying the airplane, because the danger is distraction.
        phrases: [flying, control, aviate, distraction]
      - text: Fly a normal pattern and close it after landing.
        phrases: [landing, ground]
    followUp: What is the real danger, and where do you close it?
