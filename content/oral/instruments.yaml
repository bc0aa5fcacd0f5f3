questions:
  - id: oral-instruments-use-pitot-static
    acsCodes: [PA.I.G.K1h, PH.I.G.K1i, IR.II.B.K1a, IH.II.B.K1a, AI.II.E.K1h, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-10, keyTerms: [blocked pitot tube]}
    question: Which instruments use the pitot-static system?
    keyPoints:
      - text: The airspeed indicator uses both pitot and static pressure.
        phrases: [airspeed]
      - text: The altimeter uses static pressure.
        phrases: [altimeter]
      - text: So does the vertical speed indicator.
        phrases: [vertical speed indicator, vertical speed]
    followUp: There are three. Name the rest.
  - id: oral-get-indicated-airspeed-true
    acsCodes: [PA.I.G.K1h, IR.II.B.K1a, AI.II.E.K1h, PH.I.G.K1i, IH.II.B.K1a, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-9, keyTerms: [Calibrated airspeed, True airspeed]}
    question: How do you get from indicated airspeed to true airspeed?
    keyPoints:
      - text: Correct for instrument and installation error to get calibrated airspeed.
        phrases: [calibrated, cas, installation, position error]
      - text: Then correct for altitude and temperature.
        phrases: [altitude, density, temperature, 2 percent]
    followUp: What comes in between, and what do you correct for next?
  - id: oral-static-port-blocked-instruments
    acsCodes: [PA.I.G.K2, PH.I.G.K2, IR.II.B.K1a, IH.II.B.K1a, AI.II.E.K2, HI.II.F.K2]
    source: {doc: FAA-H-8083-25C, locator: 8-11, keyTerms: [Blocked Static System]}
    question: Your static port is blocked. What do the instruments do?
    keyPoints:
      - text: The altimeter freezes.
        phrases: [freezes, frozen, stuck, stop, same]
      - text: The vertical speed reads zero.
        phrases: [zero]
      - text: The airspeed reads low above the blockage altitude and high below it.
        phrases: [low, wrong, inaccurate, incorrect, lower, unreliable]
    followUp: Take the altimeter, the vertical speed and the airspeed in turn.
  - id: oral-variation-deviation-differ
    acsCodes: [PA.VI.A.K2, PH.VII.A.K2, IR.II.B.K1d, IH.II.B.K1d, AI.II.I.K9, HI.II.J.K9]
    source: {doc: FAA-H-8083-25C, locator: 8-24, keyTerms: [Deviation, variation]}
    question: How do variation and deviation differ?
    keyPoints:
      - text: Variation is the angle between true and magnetic north.
        phrases: ['true', location, geographic]
      - text: Deviation comes from the aircraft's own magnetic fields.
        phrases: [aircraft, airplane, helicopter, electrical, metal, radio, avionics]
    followUp: One comes from where you are, and one from what you fly.
  - id: oral-compass-show-change-speed
    acsCodes: [PA.VI.A.K2, PH.VII.A.K2, IR.II.B.K1d, IH.II.B.K1d, AI.II.I.K9, HI.II.J.K9]
    source: {doc: FAA-H-8083-25C, locator: 8-26, keyTerms: [ANDS]}
    question: In the United States, what does the compass show when you change speed on an east heading?
    keyPoints:
      - text: Accelerating shows a turn toward north.
        phrases: [north]
      - text: Decelerating shows a turn toward south.
        phrases: [south]
    followUp: Remember ANDS. What does it stand for?
  - id: oral-where-primary-flight-display
    acsCodes: [PA.I.G.K1g, PH.I.G.K1f, IR.II.B.K1c, IH.II.B.K1c, AI.II.E.K1g, HI.II.F.K1g]
    source: {doc: FAA-H-8083-25C, locator: 8-13, keyTerms: [AHRS, magnetometer]}
    question: Where does a primary flight display get attitude and heading?
    keyPoints:
      - text: Attitude comes from the AHRS.
        phrases: [ahrs, reference system, adahrs]
      - text: Heading comes from a magnetometer.
        phrases: [magnetometer]
    followUp: Name the unit, and the sensor that replaces the compass.
  - id: oral-turn-coordinator-show-standard
    acsCodes: [PA.I.G.K1h, PH.I.G.K1i, IR.II.B.K1b, IH.II.B.K1b, AI.II.E.K1h, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-17, keyTerms: [3° per second]}
    question: What does a turn coordinator show, and what is a standard-rate turn?
    keyPoints:
      - text: It shows the rate of roll and turn.
        phrases: [rate]
      - text: Standard rate is 3 degrees per second.
        phrases: ['3', 2 minutes]
    followUp: Is it bank or something else? And how many degrees a second?
  - id: oral-often-reset-basic-heading
    acsCodes: [PA.I.G.K1h, PH.I.G.K1i, IR.II.B.K1b, IH.II.B.K1b, AI.II.E.K1h, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-22, keyTerms: [every 15 minutes]}
    question: Why and how often do you reset a basic heading indicator?
    keyPoints:
      - text: The gyro drifts.
        phrases: [drifts, precess, precession, friction]
      - text: Reset it to the compass about every 15 minutes.
        phrases: ['15']
    followUp: What does the gyro do over time, and what is the interval?
  - id: oral-fly-toward-lower-pressure
    acsCodes: [PA.I.G.K1h, PH.I.G.K1i, IR.II.B.K1a, IH.II.B.K1a, AI.II.E.K1h, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-5, keyTerms: [1 inch of pressure]}
    question: You fly toward lower pressure and do not reset the altimeter. Where are you?
    keyPoints:
      - text: You are lower than the altimeter shows.
        phrases: [lower, below, reads high]
      - text: The error is about 1,000 feet for each inch of mercury.
        phrases: ['1000']
    followUp: Compared with the reading, and by how much per inch?
  - id: oral-define-pressure-altitude-density
    acsCodes: [PA.I.G.K1h, PH.I.G.K1i, IR.II.B.K1a, IH.II.B.K1a, AI.II.E.K1h, HI.II.F.K1i]
    source: {doc: FAA-H-8083-25C, locator: 8-7, keyTerms: [Absolute altitude, Pressure altitude, Density altitude]}
    question: Define pressure altitude and density altitude.
    keyPoints:
      - text: Pressure altitude is the reading with 29.92 set.
        phrases: ['29.92', '2992', standard datum]
      - text: Density altitude is that corrected for temperature.
        phrases: [temperature]
    followUp: What do you set for the first, and correct for in the second?
