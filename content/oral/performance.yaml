questions:
  - id: oral-raises-density-altitude
    acsCodes: [PA.I.F.K2a, AI.II.F.K2a]
    source: {doc: FAA-H-8083-25C, locator: 11-4, keyTerms: [High density altitude, thin air]}
    question: What raises density altitude, and what does that do to you?
    keyPoints:
      - text: Heat raises it.
        phrases: [heat, hot, temperature, warm]
      - text: So do elevation and humidity.
        phrases: [humidity, humid, elevation, moisture, low pressure]
      - text: The thin air reduces performance.
        phrases: [reduces, longer, worse, less, poor, lower]
    followUp: Name the conditions, then the effect on takeoff and climb.
  - id: oral-difference-between-vx-vy
    acsCodes: [PA.I.F.K2b, AI.II.F.K2b]
    source: {doc: FAA-H-8083-25C, locator: 11-7, keyTerms: [Angle of Climb, Rate of Climb]}
    question: What is the difference between Vx and Vy?
    keyPoints:
      - text: Vx gains the most height in a given distance.
        phrases: [distance, angle, obstacle, vx aoc]
      - text: Vy gains the most height in a given time.
        phrases: [time, rate, minute]
    followUp: Each gains the most height per what?
  - id: oral-extra-weight-airplane
    acsCodes: [PA.I.F.K2f, AI.II.F.K2e]
    source: {doc: FAA-H-8083-25C, locator: 10-2, keyTerms: [Higher stalling speed, Longer takeoff run]}
    question: What does extra weight do to an airplane?
    keyPoints:
      - text: Takeoff and landing are longer.
        phrases: [longer, more runway, increase takeoff, increase distance]
      - text: The climb is weaker.
        phrases: [climb]
      - text: The stall speed is higher.
        phrases: [stall]
    followUp: Think about the runway, the climb and the stall.
  - id: oral-forward-cg
    acsCodes: [PA.I.F.K2e, AI.II.F.K3]
    source: {doc: FAA-H-8083-25C, locator: 5-43, keyTerms: [forward loading, higher stalling speed]}
    question: What does a forward CG do?
    keyPoints:
      - text: The airplane cruises slower.
        phrases: [slower, more drag, decrease cruise, lower cruise]
      - text: It stalls at a higher speed.
        phrases: [stalls higher, increase stall]
    followUp: What happens to cruise and to the stall?
  - id: oral-aft-cg-dangerous
    acsCodes: [PA.I.F.K2e, AI.II.F.K3]
    source: {doc: FAA-H-8083-25C, locator: 10-3, keyTerms: [stalls and spins, very light control forces]}
    question: Why is an aft CG dangerous?
    keyPoints:
      - text: The airplane is less stable.
        phrases: [less stable, unstable, decrease stability, less stability]
      - text: Recovery from a stall or spin may be impossible.
        phrases: [stall, spin, not recover]
    followUp: What happens to stability, and what might you be unable to recover from?
