company: acme # What employees type to sign in.
name: Acme Installation AB
zone: Europe/Stockholm
currency: SEK

provider:
  issuer: https://login.acme.example
  clientId: hourwell-acme

periods: { every: month }
deadlines: { submitTime: 2, approveTime: 5, at: '17:00' }

dimensionKinds:
  - { id: project, name: Project }

timeReport:
  timeCodes:
    - { id: ordinary, name: { en: Ordinary time, sv: Ordinarie tid }, payrollCode: '100' }
    - id: overtime
      name: { en: Overtime as time off, sv: Övertid mot ledighet }
      countsAsOvertime: true
      compFactor: 1.5
      payrollCode: '310'

balances:
  policies:
    office: { preset: SE, flex: { max: 40, min: -10 } }

holidays:
  calendars:
    sweden: { country: SE }

trips:
  mileageRates:
    - { vehicle: private_car, from: 2023-01-01, perKm: 2.5 }
    - { vehicle: company_car, from: 2023-01-01, perKm: 0 }
