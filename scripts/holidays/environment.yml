name: jotday-holidays
channels:
  - conda-forge
dependencies:
  - python=3.12
  - holidays=0.93
