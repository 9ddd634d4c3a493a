<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sledline</title>
  <style>
    body {
      display: grid;
      place-content: center;
      gap: 12px;
      min-height: 100vh;
      margin: 0 20px;
      background: #000;
      color: #fff;
      font: 16px system-ui;
      text-align: center;
    }
    h1 {
      margin: 0;
      font-size: 24px;
    }
    p {
      margin: 0 0 12px;
      color: #b0b0b0;
    }
    a {
      padding: 14px;
      border-radius: 24px;
      background: #8b5cf6;
      color: #000;
      font-weight: bold;
      text-decoration: none;
    }
  </style>
  <h1>Sledline is open in another tab</h1>
  <p>It runs in one tab at a time, so that neither overwrites the other’s work.</p>
  <a href="./">Use it here</a>
</html>
