# The FAA documents that content may cite. textFile is relative to <REFERENCE_DATA_DIR>/faa.
- doc: FAA-S-ACS-6C
  id: private-airplane-acs
  shelf: acs
  title: Private Pilot for Airplane Category ACS
  shortTitle: Private Airplane ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/private_airplane_acs_6.pdf
  locatorKind: page
  textFile: acs/private_airplane_acs_6.jsonl
- doc: FAA-S-ACS-8C
  id: instrument-airplane-acs
  shelf: acs
  title: Instrument Rating - Airplane ACS
  shortTitle: Instrument Airplane ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/instrument_rating_airplane_acs_8.pdf
  locatorKind: page
  textFile: acs/instrument_rating_airplane_acs_8.jsonl
- doc: FAA-S-ACS-7B
  id: commercial-airplane-acs
  shelf: acs
  title: Commercial Pilot for Airplane Category ACS
  shortTitle: Commercial Airplane ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/commercial_airplane_acs_7.pdf
  locatorKind: page
  textFile: acs/commercial_airplane_acs_7.jsonl
- doc: FAA-S-ACS-25
  id: instructor-airplane-acs
  shelf: acs
  title: Flight Instructor for Airplane Category ACS
  shortTitle: Instructor Airplane ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/cfi_airplane_acs_25.pdf
  locatorKind: page
  textFile: acs/cfi_airplane_acs_25.jsonl
- doc: FAA-S-ACS-11A
  id: atp-airplane-acs
  shelf: acs
  title: Airline Transport Pilot and Type Rating for Airplane Category ACS
  shortTitle: ATP Airplane ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/atp_airplane_acs_11.pdf
  locatorKind: page
  textFile: acs/atp_airplane_acs_11.jsonl
- doc: FAA-S-ACS-15
  id: private-helicopter-acs
  shelf: acs
  title: Private Pilot for Rotorcraft Category Helicopter Rating ACS
  shortTitle: Private Helicopter ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/private_helicopter_acs_15.pdf
  locatorKind: page
  textFile: acs/private_helicopter_acs_15.jsonl
- doc: FAA-S-ACS-16
  id: commercial-helicopter-acs
  shelf: acs
  title: Commercial Pilot for Rotorcraft Category Helicopter Rating ACS
  shortTitle: Commercial Helicopter ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/commercial_helicopter_acs_16.pdf
  locatorKind: page
  textFile: acs/commercial_helicopter_acs_16.jsonl
- doc: FAA-S-ACS-14
  id: instrument-helicopter-acs
  shelf: acs
  title: Instrument Rating - Helicopter ACS
  shortTitle: Instrument Helicopter ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/instrument_helicopter_acs_14.pdf
  locatorKind: page
  textFile: acs/instrument_helicopter_acs_14.jsonl
- doc: FAA-S-ACS-29
  id: instructor-helicopter-acs
  shelf: acs
  title: Flight Instructor for Rotorcraft Category Helicopter Rating ACS
  shortTitle: Instructor Helicopter ACS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/cfi_helicopter_acs_29.pdf
  locatorKind: page
  textFile: acs/cfi_helicopter_acs_29.jsonl
- doc: FAA-S-8081-20A
  id: atp-helicopter-pts
  shelf: acs
  title: Airline Transport Pilot and Aircraft Type Rating PTS, Helicopter
  shortTitle: ATP Helicopter PTS
  edition: November 2023
  url: https://www.faa.gov/training_testing/testing/acs/atp_helicopter_pts_20.pdf
  locatorKind: task
  textFile: acs/atp_helicopter_pts_20.jsonl
- doc: FAA-S-ACS-10B
  id: remote-pilot-acs
  shelf: acs
  title: Remote Pilot - Small Unmanned Aircraft Systems ACS
  shortTitle: Remote Pilot ACS
  edition: April 2021
  url: https://www.faa.gov/training_testing/testing/acs/uas_acs.pdf
  locatorKind: page
  textFile: acs/uas_acs.jsonl
- doc: FAA-G-ACS-2
  id: acs-companion-guide
  shelf: acs
  title: ACS Companion Guide for Pilots
  shortTitle: ACS Companion Guide
  edition: November 2023, Changes 1 and 2
  url: https://www.faa.gov/training_testing/testing/acs/acs_companion_guide_pilots.pdf
  locatorKind: page
  textFile: acs/acs_companion_guide_pilots.jsonl
- doc: FAA-H-8083-25C
  id: phak
  shelf: handbooks
  title: Pilot's Handbook of Aeronautical Knowledge
  shortTitle: PHAK
  edition: '2023'
  url: https://www.faa.gov/regulations_policies/handbooks_manuals/aviation/faa-h-8083-25c.pdf
  locatorKind: page
  textFile: handbooks/phak-25c.pages.jsonl
  chapters:
    '1': Introduction to Flying
    '2': Aeronautical Decision-Making
    '3': Aircraft Construction
    '4': Principles of Flight
    '5': Aerodynamics of Flight
    '6': Flight Controls
    '7': Aircraft Systems
    '8': Flight Instruments
    '9': Flight Manuals and Other Documents
    '10': Weight and Balance
    '11': Aircraft Performance
    '12': Weather Theory
    '13': Aviation Weather Services
    '14': Airport Operations
    '15': Airspace
    '16': Navigation
    '17': Aeromedical Factors
    A: Appendix A
    B: Appendix B
    C: Appendix C
    G: Glossary
    I: Index
- doc: FAA-H-8083-3C
  id: afh
  shelf: handbooks
  title: Airplane Flying Handbook
  shortTitle: AFH
  edition: '2021'
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/airplane_handbook/00_afh_full.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/afh-3c.sections.jsonl
  chapters:
    '1': Introduction to Flight Training
    '2': Ground Operations
    '3': Basic Flight Maneuvers
    '4': 'Energy Management: Mastering Altitude and Airspeed Control'
    '5': 'Maintaining Aircraft Control: Upset Prevention and Recovery'
    '6': Takeoffs and Departure Climbs
    '7': Ground Reference Maneuvers
    '8': Airport Traffic Patterns
    '9': Approaches and Landings
    '10': Performance Maneuvers
    '11': Night Operations
    '12': Transition to Complex Airplanes
    '13': Transition to Multiengine Airplanes
    '14': Transition to Tailwheel Airplanes
    '15': Transition to Turbopropeller-Powered Airplanes
    '16': Transition to Jet-Powered Airplanes
    '17': Transition to Light Sport Airplanes (LSA)
    '18': Emergency Procedures
- doc: FAA-H-8083-15B
  id: ifh
  shelf: handbooks
  title: Instrument Flying Handbook
  shortTitle: IFH
  edition: '2012'
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/FAA-H-8083-15B.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/ifh-15b.sections.jsonl
  chapters:
    '1': The National Airspace System
    '2': The Air Traffic Control System
    '3': Human Factors
    '4': Aerodynamic Factors
    '5': Flight Instruments
    '6': Airplane Attitude Instrument Flying
    '7': Airplane Basic Flight Maneuvers
    '8': Helicopter Attitude Instrument Flying
    '9': Navigation Systems
    '10': IFR Flight
    '11': Emergency Operations
- doc: FAA-H-8083-16B
  id: iph
  shelf: handbooks
  title: Instrument Procedures Handbook
  shortTitle: IPH
  edition: '2017'
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/instrument_procedures_handbook/FAA-H-8083-16B.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/iph-16b.sections.jsonl
  chapters:
    '1': Departure Procedures
    '2': En Route Operations
    '3': Arrivals
    '4': Approaches
    '5': Improvement Plans
    '6': Airborne Navigation Databases
    '7': Helicopter Instrument Procedures
- doc: FAA-H-8083-9B
  id: aih
  shelf: handbooks
  title: Aviation Instructor's Handbook
  shortTitle: AIH
  edition: FAA-H-8083-9B
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/aviation_instructors_handbook/aviation_instructors_handbook.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/aih-9b.pages.jsonl
  chapters:
    '1': Risk Management and Single-Pilot Resource Management
    '2': Human Behavior
    '3': The Learning Process
    '4': Effective Communication
    '5': The Teaching Process
    '6': Assessment
    '7': Planning Instructional Activity
    '8': Aviation Instructor Responsibilities and Professionalism
    '9': Techniques of Flight Instruction
    '10': Teaching Practical Risk Management during Flight Instruction
- doc: FAA-H-8083-28B
  id: awh
  shelf: handbooks
  title: Aviation Weather Handbook
  shortTitle: AWH
  edition: FAA-H-8083-28B
  url: https://www.faa.gov/sites/faa.gov/files/FAA-H-8083-28B.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/awh-28b.pages.jsonl
  chapters:
    '1': Introduction
    '2': Aviation Weather Service Program
    '3': Overview of Aviation Weather Information
    '4': The Earth’s Atmosphere
    '5': Heat and Temperature
    '6': Water Vapor
    '7': Earth-Atmosphere Heat Imbalances
    '8': Atmospheric Pressure and Altimetry
    '9': Global Circulations and Jet Streams
    '10': Wind
    '11': Air Masses, Fronts, and the Wave Cyclone Model
    '12': Vertical Motion and Clouds
    '13': Atmospheric Stability
    '14': Precipitation
    '15': Weather Radar
    '16': Mountain Weather
    '17': Tropical Weather
    '18': Weather and Obstructions to Visibility
    '19': Turbulence
    '20': Icing
    '21': Arctic Weather
    '22': Thunderstorms
    '23': Space Weather
    '24': Observations
    '25': Analysis
    '26': Advisories
    '27': Forecasts
    '28': Aviation Weather Tools
- doc: FAA-H-8083-2A
  id: rmh
  shelf: handbooks
  title: Risk Management Handbook
  shortTitle: RMH
  edition: FAA-H-8083-2A
  url: https://www.faa.gov/sites/faa.gov/files/2022-06/risk_management_handbook_2A.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/rmh-2a.pages.jsonl
  chapters:
    '1': Introduction to Risk Management
    '2': Personal Minimums
    '3': Identifying Hazards & Associated Risks
    '4': Assessing Risk
    '5': Mitigating Risk
    '6': Threat and Error Management
    '7': Automation & Flight Path Management
    '8': Aeronautical Decision-Making in Flight
- doc: FAA-H-8083-28A
  id: awh-28a
  shelf: handbooks
  title: Aviation Weather Handbook (superseded by 28B)
  shortTitle: AWH 28A
  edition: '2024'
  url: https://www.faa.gov/sites/faa.gov/files/FAA-H-8083-28A_FAA_Web.pdf
  locatorKind: page
  textFile: handbooks/awh-28a.pages.jsonl
  superseded: true
  chapters:
    '1': Introduction
    '2': Aviation Weather Service Program
    '3': Overview of Aviation Weather Information
    '4': The Earth’s Atmosphere
    '5': Heat and Temperature
    '6': Water Vapor
    '7': Earth-Atmosphere Heat Imbalances
    '8': Atmospheric Pressure and Altimetry
    '9': Global Circulations and Jet Streams
    '10': Wind
    '11': Air Masses, Fronts, and the Wave Cyclone Model
    '12': Vertical Motion and Clouds
    '13': Atmospheric Stability
    '14': Precipitation
    '15': Weather Radar
    '16': Mountain Weather
    '17': Tropical Weather
    '18': Weather and Obstructions to Visibility
    '19': Turbulence
    '20': Icing
    '21': Arctic Weather
    '22': Thunderstorms
    '23': Space Weather
    '24': Observations
    '25': Analysis
    '26': Advisories
    '27': Forecasts
    '28': Aviation Weather Tools
- doc: FAA-H-8083-21B
  id: hfh
  shelf: handbooks
  title: Helicopter Flying Handbook
  shortTitle: HFH
  edition: '2019'
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/helicopter_flying_handbook/helicopter_flying_handbook.pdf
  locatorKind: page
  citedBySection: true
  textFile: handbooks/hfh-21b.sections.jsonl
  chapters:
    '1': Introduction to the Helicopter
    '2': Aerodynamics of Flight
    '3': Helicopter Flight Controls
    '4': Helicopter Components, Sections, and Systems
    '5': Rotorcraft Flight Manual
    '6': Weight and Balance
    '7': Helicopter Performance
    '8': Ground Procedures and Flight Preparations
    '9': Basic Flight Maneuvers
    '10': Advanced Flight Maneuvers
    '11': Helicopter Emergencies and Hazards
    '12': Night Operations
    '13': Effective Aeronautical Decision-Making
- doc: FAA-H-8083-1B
  id: wbh
  shelf: handbooks
  title: Aircraft Weight and Balance Handbook
  shortTitle: WBH
  edition: '2016'
  url: https://www.faa.gov/sites/faa.gov/files/2023-09/Weight_Balance_Handbook.pdf
  locatorKind: page
  textFile: handbooks/wbh-1b.pages.jsonl
  chapters:
    '1': Weight and Balance Control
    '2': Weight and Balance Theory
    '3': Weighing the Aircraft and Determining the Empty Weight Center of Gravity
    '4': Light Sport Aircraft Weight and Balance Control
    '5': Single-Engine Aircraft Weight and Balance Computations
    '6': Multiengine Aircraft Weight and Balance Computations
    '7': Center of Gravity Change After a Repair or Alteration
    '8': Weight and Balance Control—Helicopter
    '9': Weight and Balance Control—Commuter Category and Large Aircraft
    '10': Use of Computer for Weight and Balance Computations
    G: Glossary
    I: Index
- doc: FAA-G-8082-22
  id: remote-pilot-study-guide
  shelf: handbooks
  title: Remote Pilot - Small Unmanned Aircraft Systems Study Guide
  shortTitle: Remote Pilot Study Guide
  edition: August 2016
  url: https://www.faa.gov/sites/faa.gov/files/regulations_policies/handbooks_manuals/aviation/remote_pilot_study_guide.pdf
  locatorKind: page
  textFile: handbooks/remote-pilot-study-guide.pages.jsonl
- doc: Aeronautical Chart Users Guide 2026-01-22
  id: chart-users-guide
  shelf: handbooks
  title: Aeronautical Chart Users' Guide
  shortTitle: Chart Users’ Guide
  edition: 2026-01-22
  url: https://aeronav.faa.gov/user_guide/cug-complete_20260122.pdf
  locatorKind: page
  textFile: handbooks/chart-users-guide.pages.jsonl
- doc: AC 61-65K
  id: ac-61-65k
  shelf: handbooks
  title: 'Certification: Pilots and Flight and Ground Instructors'
  shortTitle: AC 61-65K
  edition: AC 61-65K
  url: https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_61-65K.pdf
  locatorKind: page
  textFile: advisory-circulars/ac-61-65k.pages.jsonl
- doc: AC 107-2A
  id: ac-107-2a
  shelf: handbooks
  title: Small Unmanned Aircraft System
  shortTitle: AC 107-2A
  edition: AC 107-2A
  url: https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_107-2A.pdf
  locatorKind: page
  textFile: advisory-circulars/ac-107-2a.pages.jsonl
- doc: 14 CFR 1
  id: 14-cfr-1
  shelf: regulations
  title: Definitions and Abbreviations
  shortTitle: 14 CFR 1
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-1
  locatorKind: section
  textFile: cfr/14-cfr-001.jsonl
- doc: 14 CFR 43
  id: 14-cfr-43
  shelf: regulations
  title: Maintenance, Preventive Maintenance, Rebuilding, and Alteration
  shortTitle: 14 CFR 43
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-43
  locatorKind: section
  textFile: cfr/14-cfr-043.jsonl
- doc: 14 CFR 61
  id: 14-cfr-61
  shelf: regulations
  title: 'Certification: Pilots, Flight Instructors, and Ground Instructors'
  shortTitle: 14 CFR 61
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-61
  locatorKind: section
  textFile: cfr/14-cfr-061.jsonl
- doc: 14 CFR 67
  id: 14-cfr-67
  shelf: regulations
  title: Medical Standards and Certification
  shortTitle: 14 CFR 67
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-67
  locatorKind: section
  textFile: cfr/14-cfr-067.jsonl
- doc: 14 CFR 68
  id: 14-cfr-68
  shelf: regulations
  title: Requirements for Operating Certain Small Aircraft Without a Medical Certificate
  shortTitle: 14 CFR 68
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-68
  locatorKind: section
  textFile: cfr/14-cfr-068.jsonl
- doc: 14 CFR 71
  id: 14-cfr-71
  shelf: regulations
  title: Designation of Class A, B, C, D, and E Airspace Areas; Air Traffic Service Routes; and Reporting Points
  shortTitle: 14 CFR 71
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-71
  locatorKind: section
  textFile: cfr/14-cfr-071.jsonl
- doc: 14 CFR 73
  id: 14-cfr-73
  shelf: regulations
  title: Special Use Airspace
  shortTitle: 14 CFR 73
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-73
  locatorKind: section
  textFile: cfr/14-cfr-073.jsonl
- doc: 14 CFR 89
  id: 14-cfr-89
  shelf: regulations
  title: Remote Identification of Unmanned Aircraft
  shortTitle: 14 CFR 89
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-89
  locatorKind: section
  textFile: cfr/14-cfr-089.jsonl
- doc: 14 CFR 91
  id: 14-cfr-91
  shelf: regulations
  title: General Operating and Flight Rules
  shortTitle: 14 CFR 91
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-91
  locatorKind: section
  textFile: cfr/14-cfr-091.jsonl
- doc: 14 CFR 95
  id: 14-cfr-95
  shelf: regulations
  title: IFR Altitudes
  shortTitle: 14 CFR 95
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-95
  locatorKind: section
  textFile: cfr/14-cfr-095.jsonl
- doc: 14 CFR 97
  id: 14-cfr-97
  shelf: regulations
  title: Standard Instrument Procedures
  shortTitle: 14 CFR 97
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-97
  locatorKind: section
  textFile: cfr/14-cfr-097.jsonl
- doc: 14 CFR 107
  id: 14-cfr-107
  shelf: regulations
  title: Small Unmanned Aircraft Systems
  shortTitle: 14 CFR 107
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-107
  locatorKind: section
  textFile: cfr/14-cfr-107.jsonl
- doc: 14 CFR 110
  id: 14-cfr-110
  shelf: regulations
  title: General Requirements
  shortTitle: 14 CFR 110
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-110
  locatorKind: section
  textFile: cfr/14-cfr-110.jsonl
- doc: 14 CFR 117
  id: 14-cfr-117
  shelf: regulations
  title: 'Flight and Duty Limitations and Rest Requirements: Flightcrew Members'
  shortTitle: 14 CFR 117
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-117
  locatorKind: section
  textFile: cfr/14-cfr-117.jsonl
- doc: 14 CFR 119
  id: 14-cfr-119
  shelf: regulations
  title: 'Certification: Air Carriers and Commercial Operators'
  shortTitle: 14 CFR 119
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-119
  locatorKind: section
  textFile: cfr/14-cfr-119.jsonl
- doc: 14 CFR 121
  id: 14-cfr-121
  shelf: regulations
  title: 'Operating Requirements: Domestic, Flag, and Supplemental Operations'
  shortTitle: 14 CFR 121
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-121
  locatorKind: section
  textFile: cfr/14-cfr-121.jsonl
- doc: 14 CFR 135
  id: 14-cfr-135
  shelf: regulations
  title: 'Operating Requirements: Commuter and On Demand Operations and Rules Governing Persons on Board Such Aircraft'
  shortTitle: 14 CFR 135
  edition: eCFR 2026-12-11
  url: https://www.ecfr.gov/current/title-14/part-135
  locatorKind: section
  textFile: cfr/14-cfr-135.jsonl
- doc: 49 CFR 830
  id: 49-cfr-830
  shelf: regulations
  title: Notification and Reporting of Aircraft Accidents or Incidents and Overdue Aircraft, and Preservation of Aircraft Wreckage, Mail, Cargo, and Records
  shortTitle: 49 CFR 830
  edition: eCFR, January 2025 copy
  url: https://www.ecfr.gov/current/title-49/part-830
  locatorKind: section
  textFile: cfr/49-cfr-830.jsonl
- doc: AIM
  id: aim
  shelf: aim
  title: Aeronautical Information Manual
  shortTitle: AIM
  edition: Basic, effective 2026-12-24
  url: https://www.faa.gov/air_traffic/publications/atpubs/aim_html/index.html
  locatorKind: paragraph
  textFile: aim/aim.jsonl
  chapters:
    '1': Air Navigation
    '2': Aeronautical Lighting and Other Airport Visual Aids
    '3': Airspace
    '4': Air Traffic Control
    '5': Air Traffic Procedures
    '6': Emergency Procedures
    '7': Safety of Flight
    '8': Medical Facts for Pilots
    '9': Aeronautical Charts and Related Publications
    '10': Helicopter Operations
    '11': Unmanned Aircraft Systems (UAS)
- doc: PCG
  id: pcg
  shelf: glossary
  title: Pilot/Controller Glossary
  shortTitle: P/CG
  edition: Basic, effective 2026-12-24
  url: https://www.faa.gov/air_traffic/publications/atpubs/pcg_html/index.html
  locatorKind: term
  textFile: aim/pilot-controller-glossary.jsonl
- doc: FAA-CT-8080-2H
  id: ct-8080-2h
  shelf: supplements
  title: Airman Knowledge Testing Supplement for Sport, Recreational, Remote and Private Pilot
  shortTitle: CT-8080-2H
  edition: FAA-CT-8080-2H
  url: https://www.faa.gov/sites/faa.gov/files/training_testing/testing/supplements/sport_rec_private_akts.pdf
  locatorKind: page
  textFile: supplements/ct-8080-2h.pages.jsonl
- doc: FAA-CT-8080-3F
  id: ct-8080-3f
  shelf: supplements
  title: Airman Knowledge Testing Supplement for Instrument Rating
  shortTitle: CT-8080-3F
  edition: FAA-CT-8080-3F
  url: https://www.faa.gov/sites/faa.gov/files/training_testing/testing/supplements/instrument_rating_akts.pdf
  locatorKind: page
  textFile: supplements/ct-8080-3f.pages.jsonl
- doc: FAA-CT-8080-1E
  id: ct-8080-1e
  shelf: supplements
  title: Airman Knowledge Testing Supplement for Commercial Pilot
  shortTitle: CT-8080-1E
  edition: FAA-CT-8080-1E
  url: https://www.faa.gov/sites/faa.gov/files/training_testing/testing/supplements/commercial_akts.pdf
  locatorKind: page
  textFile: supplements/ct-8080-1e.pages.jsonl
- doc: FAA-CT-8080-5H
  id: ct-8080-5h
  shelf: supplements
  title: Airman Knowledge Testing Supplement for Flight, Ground and Sport Pilot Instructor
  shortTitle: CT-8080-5H
  edition: FAA-CT-8080-5H
  url: https://www.faa.gov/sites/faa.gov/files/training_testing/testing/supplements/flight_ground_instructor_akts.pdf
  locatorKind: page
  textFile: supplements/ct-8080-5h.pages.jsonl
- doc: FAA-CT-8080-7D
  id: ct-8080-7d
  shelf: supplements
  title: Airman Knowledge Testing Supplement for Airline Transport Pilot and Aircraft Dispatcher
  shortTitle: CT-8080-7D
  edition: FAA-CT-8080-7D
  url: https://www.faa.gov/sites/faa.gov/files/training_testing/testing/supplements/atp_akts.pdf
  locatorKind: page
  textFile: supplements/ct-8080-7d.pages.jsonl
