<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Snipwell preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <template id="frame-template">
      <form class="controls">
        <h1>Snipwell preview</h1>
        <label><input type="checkbox" name="tablet" /> Tablet</label>
        <label><input type="checkbox" name="landscape" /> Landscape</label>
        <label>
          Database
          <select name="databaseMode">
            <option value="normal">Normal</option>
            <option value="slow">Slow</option>
            <option value="failing">Failing</option>
          </select>
        </label>
        <button type="submit">Load sample library</button>
        <p>Escape closes a sheet, the editor or selection mode, as Android’s Back button does.</p>
      </form>
      <div class="device">
        <div class="status-bar">9:41</div>
        <iframe title="Snipwell" allow="clipboard-read; clipboard-write"></iframe>
      </div>
    </template>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
