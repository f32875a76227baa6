<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Katsayı preview</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: Inter;
                src: url(Inter-Regular.otf);
            }
            body {
                display: flex;
                flex-wrap: wrap;
                align-items: center;
                justify-content: center;
                gap: 32px;
                min-height: 100vh;
                margin: 0;
                background: light-dark(#dde1e8, #05070c);
                font:
                    13px Inter,
                    sans-serif;
            }
            body[data-scheme='light'] {
                color-scheme: light;
            }
            body[data-scheme='dark'] {
                color-scheme: dark;
            }
            .frame {
                padding: 24px 0 20px;
                border-radius: 36px;
                overflow: hidden;
                background: light-dark(#fff, #161b26);
                box-shadow:
                    0 0 0 1px #8884,
                    0 16px 48px #0003;
            }
            #phone {
                display: block;
                width: min(390px, 100vw);
                height: min(800px, 100vh - 68px);
                border: 0;
            }
            form {
                display: grid;
                gap: 12px;
                width: 240px;
            }
            fieldset {
                display: grid;
                gap: 8px;
                min-width: 0;
                padding: 12px;
                border: 1px solid #8886;
                border-radius: 10px;
            }
            label {
                display: flex;
                align-items: center;
                justify-content: space-between;
            }
            button,
            select,
            input {
                padding: 6px;
                font: inherit;
            }
        </style>
    </head>
    <body>
        <div class="frame"><iframe id="phone" title="Katsayı"></iframe></div>
        <form id="controls">
            <fieldset>
                <legend>Sample data</legend>
                <button type="button" data-profession="teacher">Teacher</button>
                <button type="button" data-profession="health">Health staff</button>
                <button type="button" data-profession="police">Police officer</button>
                <button type="button" data-profession="admin">Administrative officer</button>
                <label>Load with premium <input name="isPremium" type="checkbox" /></label>
            </fieldset>
            <fieldset>
                <legend>Phone</legend>
                <label>Today <input name="today" type="date" /></label>
                <label
                    >Theme
                    <select name="scheme">
                        <option>light</option>
                        <option>dark</option>
                    </select></label
                >
                <button type="button" name="resetAll">Reset everything</button>
            </fieldset>
            <fieldset>
                <legend>Store</legend>
                <label
                    >Mode
                    <select name="billingMode"></select
                ></label>
                <button type="button" name="approve">Approve the pending purchase</button>
                <button type="button" name="decline">Decline the pending purchase</button>
                <button type="button" name="expire">Expire the subscription</button>
                <button type="button" name="reinstall">Simulate a reinstall</button>
            </fieldset>
            <fieldset>
                <legend>Copied and shared</legend>
                <div id="outputs" style="display: grid; gap: 4px"></div>
            </fieldset>
        </form>
        <script src="panel.js"></script>
    </body>
</html>
