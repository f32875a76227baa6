<!doctype html>
<html lang="tr">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Katsayı</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: Inter-Regular;
                src: url(Inter-Regular.otf);
            }
            @font-face {
                font-family: Inter-Medium;
                src: url(Inter-Medium.otf);
            }
            @font-face {
                font-family: Inter-SemiBold;
                src: url(Inter-SemiBold.otf);
            }
            @font-face {
                font-family: Inter-Bold;
                src: url(Inter-Bold.otf);
            }
            @font-face {
                font-family: MaterialDesignIcons;
                src: url(MaterialDesignIcons.ttf);
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
                color-scheme: light dark;
            }
            #root {
                display: flex;
                flex-direction: column;
            }
            * {
                scrollbar-width: none;
            }
            .picker {
                padding: 12px;
                border: 1px solid #8886;
                border-radius: 10px;
                background: none;
                font: 17px Inter-Regular;
            }
            .pdf-page {
                position: absolute;
                top: 16px;
                left: 16px;
                width: 794px;
                height: 1123px;
                border: 0;
                background: white;
                color-scheme: light;
                box-shadow: 0 4px 24px #0003;
                transform-origin: top left;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="phone.js"></script>
    </body>
</html>
