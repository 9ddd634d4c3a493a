// The run and the eight stations, drawn on a 32-point square and named by their exercise ids.

export const GLYPHS = new Map(
  Object.entries({
    run: {
      head: [20, 5],
      lines: 'M18 10 14 18 20 22 18 29M14 18 11 24 5 24M18 10 21 15 26 15M18 10 12 10 9 14',
    },
    skiErg: {
      head: [16, 9],
      lines: 'M14 13 8 19 12 23 10 29M14 13 20 17M27 3V29H21',
      cord: 'M20 17 27 4',
    },
    sledPush: {
      head: [18, 9],
      lines: 'M15 13 9 19 13 23 10 28M9 19 3 28M15 13 23 15M23 11V28H31M26 24H29',
    },
    sledPull: {
      head: [5, 7],
      lines: 'M6 12 8 20 13 22 15 28M6 12 13 16M23 17V28H31M26 24H29',
      cord: 'M13 16 23 24',
    },
    burpeeBroadJump: {
      head: [20, 7],
      lines: 'M17 11 10 16 16 20 11 24M17 11 26 13M3 29H8M24 29H29',
    },
    row: {
      head: [7, 8],
      lines: 'M8 13 11 22 17 18 21 24M8 13 16 15M3 27H27M27 19a3 3 0 1 0 .1 0',
      cord: 'M16 15 26 19',
    },
    farmersCarry: {
      head: [16, 4],
      lines:
        'M16 9V18L13 29M16 18 19 29M8 20 10 10H22L24 20M8 21a2 2 0 1 0 .1 0M24 21a2 2 0 1 0 .1 0',
    },
    sandbagLunge: { head: [16, 4], lines: 'M15 11V20H23V28M15 20 12 27H5M9 9H19V12H9Z' },
    wallBall: {
      head: [11, 11],
      lines: 'M12 15 10 21 15 24 12 29M12 15 17 14 19 10M22 3a2 2 0 1 0 .1 0M29 2V29',
    },
  }),
);
