<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Sahi Fuel</title>
  <link rel="icon" href="data:," />
  <style>
    html,
    body,
    #root {
      height: 100%;
      margin: 0;
      overflow: hidden;
    }
    #root {
      display: flex;
    }
  </style>
  <div id="root"></div>
  <!--
  Expo CLI inserts the production entry's script before the closing body tag. That tag is optional
  in HTML, and this page omits it so that only the dev entry runs.
-->
  <script
    src="/dev/index.bundle?platform=web&dev=true&hot=false&transform.routerRoot=app"
    defer
  ></script>
</html>
