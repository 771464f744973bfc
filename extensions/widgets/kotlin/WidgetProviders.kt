package app.foldaway.widgets

import android.appwidget.AppWidgetManager
import android.appwidget.AppWidgetProvider
import android.content.Context

abstract class StoredWidgetProvider : AppWidgetProvider() {
    override fun onUpdate(context: Context, appWidgetManager: AppWidgetManager, appWidgetIds: IntArray) {
        WidgetStore.updateWidgets(context)
    }
}

class TodoWidget : StoredWidgetProvider()

class FavoritesWidget : StoredWidgetProvider()
