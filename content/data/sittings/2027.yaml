- id: sitting-2027-1
  name: 2027年度 第1回
  date: 2027-08-05
  applicationStartDate: 2027-04-01
  applicationEndDate: 2027-05-10
  isConfirmed: false
- id: sitting-2027-2
  name: 2027年度 第2回
  date: 2027-11-06
  applicationStartDate: 2027-07-15
  applicationEndDate: 2027-09-10
  isConfirmed: false
